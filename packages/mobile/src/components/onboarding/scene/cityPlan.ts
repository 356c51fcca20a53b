// The drawn city's street grid and its isometric projection. Streets lie on
// whole coordinates, and heights are in units of the view box.

export const SCENE_WIDTH = 390;
export const SCENE_HEIGHT = 520;

const HALF_BLOCK_WIDTH = 56;
const HALF_BLOCK_HEIGHT = 32;
const ORIGIN = { x: SCENE_WIDTH / 2, y: 282 };

export type GridPoint = [x: number, y: number, height?: number];

export interface Block {
  x: number;
  y: number;
  use: 'tower' | 'office' | 'house' | 'park';
}

const BLOCK_USES: Record<string, Block['use']> = {
  T: 'tower',
  O: 'office',
  H: 'house',
  P: 'park',
};

/** The coordinate of the first row and the first column of `PLAN`. */
const PLAN_START = -7;

// A dot is a block outside the picture. The coast lies after the last column.
const PLAN = [
  '..OHTO...',
  '.HOPOTH..',
  'OTHOTOOH.',
  'HOOTOHTOH',
  'OHPOHOPHP',
  '.OHHTOHOP',
  '..OHOHHHP',
  '...OPHHPP',
  '....TOOHP',
  '.....OHOP',
  '......HHP',
  '.......OP',
  '........P',
];

/** Ordered from back to front, so that nearer buildings cover farther ones. */
export const BLOCKS: Block[] = PLAN.flatMap((row, rowIndex) =>
  [...row].flatMap((symbol, columnIndex) => {
    const use = BLOCK_USES[symbol];
    return use
      ? [{ x: PLAN_START + columnIndex, y: PLAN_START + rowIndex, use }]
      : [];
  })
).sort((first, second) => first.x + first.y - (second.x + second.y));

function projectPoint([x, y, height = 0]: GridPoint): {
  x: number;
  y: number;
} {
  return {
    x: ORIGIN.x + (x - y) * HALF_BLOCK_WIDTH,
    y: ORIGIN.y + (x + y) * HALF_BLOCK_HEIGHT - height,
  };
}

/** Returns SVG path data for the line through `points`. */
export function tracePath(...points: GridPoint[]): string {
  const coordinates = points
    .map(projectPoint)
    .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${coordinates.join('L')}`;
}

/** Returns the SVG transform that moves a shape's origin to `point`. */
export function createTranslation(point: GridPoint): string {
  const { x, y } = projectPoint(point);
  return `translate(${x} ${y})`;
}
