// SVG path data for maneuver and lane arrows. Every path is stroked with round
// caps and joins, inside a square of `ARROW_VIEWBOX_SIZE`.

import type {
  DrivingSide,
  Lane,
  LaneIndication,
  Maneuver,
  Step,
} from '../services/api.generated';

export const ARROW_VIEWBOX_SIZE = 48;

export interface ArrowShape {
  /** What the route takes. */
  activePath: string;
  /** The other roads or directions, drawn faintly under `activePath`. */
  inactivePath: string;
  strokeWidth: number;
  /** Drawn in the middle of a roundabout. */
  exitLabel?: { text: string; center: Point };
}

type Point = readonly [x: number, y: number];

const CENTER = ARROW_VIEWBOX_SIZE / 2;
const BOTTOM = 45.5;
const BOLD = { strokeWidth: 6, headLength: 13 };
const FINE = { strokeWidth: 4.5, headLength: 9 };
const CORNER_RADIUS = 11;
const RING_RADIUS = 11;
const EXIT_RADIUS = 25.5;
/** The ring moves away from its exit, to make room for the arrowhead. */
const RING_SHIFT = 5;
/** Keeps a roundabout's exit clear of its entry. */
const MAX_EXIT_DEG = 130;

const formatPoint = ([x, y]: Point): string =>
  `${x.toFixed(1)} ${y.toFixed(1)}`;

/** `angleDeg` runs clockwise from up. */
function offsetPoint([x, y]: Point, angleDeg: number, length: number): Point {
  const angle = (angleDeg * Math.PI) / 180;
  return [x + length * Math.sin(angle), y - length * Math.cos(angle)];
}

const measureDirectionDeg = (from: Point, to: Point): number =>
  (Math.atan2(to[0] - from[0], from[1] - to[1]) * 180) / Math.PI;

const mirrorPoints = (points: Point[]): Point[] =>
  points.map(([x, y]) => [ARROW_VIEWBOX_SIZE - x, y]);

function findCornerEnd(corner: Point, neighbor: Point): Point {
  const length = Math.hypot(neighbor[0] - corner[0], neighbor[1] - corner[1]);
  return offsetPoint(
    corner,
    measureDirectionDeg(corner, neighbor),
    Math.min(CORNER_RADIUS, length / 2)
  );
}

/** A line through `points` with rounded corners. */
function drawLine(points: Point[]): string {
  const commands = points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous) return `M${formatPoint(point)}`;
    if (!next) return `L${formatPoint(point)}`;
    const entry = formatPoint(findCornerEnd(point, previous));
    const exit = formatPoint(findCornerEnd(point, next));
    return `L${entry}Q${formatPoint(point)} ${exit}`;
  });
  return commands.join('');
}

function drawHead(tip: Point, angleDeg: number, length: number): string {
  const left = formatPoint(offsetPoint(tip, angleDeg - 135, length));
  const right = formatPoint(offsetPoint(tip, angleDeg + 135, length));
  return `M${left}L${formatPoint(tip)}L${right}`;
}

function drawArrow(points: Point[], headLength: number): string {
  const [beforeTip, tip] = points.slice(-2) as [Point, Point];
  return (
    drawLine(points) +
    drawHead(tip, measureDirectionDeg(beforeTip, tip), headLength)
  );
}

interface Junction {
  route: Point[];
  otherRoad?: Point[];
}

// Each left-hand arrow is the mirror image of its right-hand one.
// prettier-ignore
const JUNCTIONS: Record<string, Junction> = {
  straight: { route: [[24, 44], [24, 5]] },
  slight_right: { route: [[16, 44], [16, 25], [35, 6]] },
  right: { route: [[11, 44], [11, 16], [42, 16]] },
  sharp_right: { route: [[10, 44], [10, 2], [40, 32]] },
  uturn_right: { route: [[9, 44], [9, 6], [31, 6], [31, 38]] },
  keep_right: { route: [[22, 44], [22, 27], [42, 7]], otherRoad: [[22, 44], [22, 27], [6, 11]] },
  exit_right: { route: [[12, 44], [12, 33], [39, 10]], otherRoad: [[12, 44], [12, 5]] },
  merge_right: { route: [[9, 43], [29, 26], [29, 5]], otherRoad: [[29, 44], [29, 20]] },
};

// The arrows of a lane with several directions share one stem.
// prettier-ignore
const LANE_BRANCHES: Record<string, Junction> = {
  straight: { route: [[24, 44], [24, 4]] },
  slight_right: { route: [[24, 44], [24, 33], [42, 15]] },
  right: { route: [[24, 44], [24, 22], [45, 22]] },
  sharp_right: { route: [[24, 44], [24, 17], [43, 36]] },
  uturn_right: { route: [[24, 44], [24, 32], [37, 32], [37, 45]] },
};

function findJunction(
  junctions: Record<string, Junction>,
  name: Maneuver
): Required<Junction> {
  const { route, otherRoad = [] } =
    junctions[name.replace('left', 'right')] ?? junctions.straight!;
  return name.endsWith('left')
    ? { route: mirrorPoints(route), otherRoad: mirrorPoints(otherRoad) }
    : { route, otherRoad };
}

const PIN_PATH =
  'M24 44C15 33 10 26 10 19a14 14 0 0 1 28 0c0 7-5 14-14 25ZM22 19a2 2 0 1 0 4 0a2 2 0 1 0-4 0';
const FLAG_PATH = 'M11 44V7c9-5 17 5 28 0v20c-11 5-19-5-28 0';
const FERRY_PATH =
  'M12 34 8 24l16-5 16 5-4 10M14 21V11h20v10M24 11V5M5 42q5 0 9.5-3 9.5 6 19 0 4.5 3 9.5 3';

const SYMBOL_PATHS: Partial<Record<Maneuver, string>> = {
  arrive_stop: PIN_PATH,
  arrive: FLAG_PATH,
  ferry: FERRY_PATH,
};

/** Traffic circles counterclockwise where it keeps right, and clockwise elsewhere. */
function drawRoundabout(
  roundabout: Step['roundabout'],
  drivingSide: DrivingSide
): ArrowShape {
  const isClockwise = drivingSide === 'left';
  const turnDeg = roundabout?.turnDeg ?? 0;
  // A reversal has either sign, but is always the last exit.
  const isReversal =
    Math.abs(turnDeg) > MAX_EXIT_DEG && roundabout?.exitNumber !== 1;
  const lastExitDeg = isClockwise ? MAX_EXIT_DEG : -MAX_EXIT_DEG;
  const exitDeg = isReversal
    ? lastExitDeg
    : Math.sign(turnDeg) * Math.min(Math.abs(turnDeg), MAX_EXIT_DEG);
  const center = offsetPoint([CENTER, CENTER - 1], exitDeg + 180, RING_SHIFT);
  const arcDeg = isClockwise ? 180 + exitDeg : 180 - exitDeg;
  const entry = formatPoint(offsetPoint(center, 180, RING_RADIUS));
  const exit = formatPoint(offsetPoint(center, exitDeg, RING_RADIUS));
  const tip = offsetPoint(center, exitDeg, EXIT_RADIUS);
  const drawArc = (isLarge: boolean, end: string): string =>
    `A${RING_RADIUS} ${RING_RADIUS} 0 ${Number(isLarge)} ${Number(isClockwise)} ${end}`;
  return {
    activePath:
      `M${formatPoint([center[0], BOTTOM])}L${entry}${drawArc(arcDeg > 180, exit)}L${formatPoint(tip)}` +
      drawHead(tip, exitDeg, FINE.headLength),
    inactivePath: `M${exit}${drawArc(arcDeg < 180, entry)}`,
    strokeWidth: FINE.strokeWidth,
    ...(roundabout && {
      exitLabel: { text: String(roundabout.exitNumber), center },
    }),
  };
}

export function getManeuverShape(
  { maneuver, roundabout }: Pick<Step, 'maneuver' | 'roundabout'>,
  drivingSide: DrivingSide
): ArrowShape {
  if (maneuver === 'roundabout') return drawRoundabout(roundabout, drivingSide);
  const symbolPath = SYMBOL_PATHS[maneuver];
  if (symbolPath) {
    return {
      activePath: symbolPath,
      inactivePath: '',
      strokeWidth: FINE.strokeWidth,
    };
  }
  const { route, otherRoad } = findJunction(JUNCTIONS, maneuver);
  return {
    activePath: drawArrow(route, BOLD.headLength),
    inactivePath: drawLine(otherRoad),
    strokeWidth: BOLD.strokeWidth,
  };
}

export function getLaneShape(lane: Lane, drivingSide: DrivingSide): ArrowShape {
  // A lane without markings leads straight on.
  const indications: LaneIndication[] =
    lane.indications.length > 0 ? lane.indications : ['straight'];
  const hasBranches = indications.length > 1;
  const { strokeWidth, headLength } = hasBranches ? FINE : BOLD;
  const uturn = drivingSide === 'right' ? 'uturn_left' : 'uturn_right';
  const shape = { activePath: '', inactivePath: '', strokeWidth };
  for (const indication of indications) {
    const { route } = findJunction(
      hasBranches ? LANE_BRANCHES : JUNCTIONS,
      indication === 'uturn' ? uturn : indication
    );
    const isActive =
      lane.valid && indication === (lane.validIndication ?? indication);
    shape[isActive ? 'activePath' : 'inactivePath'] += drawArrow(
      route,
      headLength
    );
  }
  return shape;
}
