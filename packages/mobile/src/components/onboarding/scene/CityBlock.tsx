// What stands on one block of the drawn city: buildings and trees.

import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import type { CityColors } from '../../../theme/drawings/cityScene';
import {
  tracePath,
  createTranslation,
  type Block,
  type GridPoint,
} from './cityPlan';

const FLOOR_HEIGHT = 9;

interface BuildingProps {
  /** The farthest corner. */
  corner: GridPoint;
  side: number;
  floorCount: number;
  use: Exclude<Block['use'], 'park'>;
  colors: CityColors;
}

function Building({
  corner: [x, y],
  side,
  floorCount,
  use,
  colors,
}: BuildingProps) {
  const [nearX, nearY] = [x + side, y + side];
  const height = floorCount * FLOOR_HEIGHT + 2;
  const windowRows = Array.from({ length: floorCount }, (_, floor) => {
    const rowHeight = (floor + 0.6) * FLOOR_HEIGHT;
    return (
      tracePath(
        [x + 0.06, nearY, rowHeight],
        [nearX - 0.04, nearY, rowHeight]
      ) +
      tracePath([nearX, y + 0.06, rowHeight], [nearX, nearY - 0.04, rowHeight])
    );
  });
  return (
    <>
      <Path
        d={tracePath(
          [nearX, y],
          [nearX + 0.12, y],
          [nearX + 0.12, nearY - 0.06],
          [nearX, nearY]
        )}
        fill={colors.shadow}
      />
      <Path
        d={tracePath(
          [x, nearY],
          [nearX, nearY],
          [nearX, nearY, height],
          [x, nearY, height]
        )}
        fill={colors[use].left}
      />
      <Path
        d={tracePath(
          [nearX, y],
          [nearX, nearY],
          [nearX, nearY, height],
          [nearX, y, height]
        )}
        fill={colors[use].right}
      />
      <Path
        d={tracePath(
          [x, y, height],
          [nearX, y, height],
          [nearX, nearY, height],
          [x, nearY, height]
        )}
        fill={colors[use].top}
      />
      <Path
        d={windowRows.join('')}
        fill="none"
        stroke={colors.window}
        strokeWidth={2.6}
        strokeDasharray="4 3"
      />
    </>
  );
}

function Tree({ point, colors }: { point: GridPoint; colors: CityColors }) {
  return (
    <G transform={createTranslation(point)}>
      <Ellipse cx={3} rx={7} ry={3} fill={colors.shadow} />
      <Rect x={-1} y={-7} width={2} height={7} fill={colors.trunk} />
      <Circle cy={-11} r={7} fill={colors.crown} />
      <Circle cx={-2} cy={-13} r={4} fill={colors.crownLight} />
    </G>
  );
}

export function CityBlock({
  block: { x, y, use },
  colors,
}: {
  block: Block;
  colors: CityColors;
}) {
  // Varies the heights without a random source, so that the picture is stable.
  const extraFloorCount = Math.abs(x * 2 + y) % 3;
  switch (use) {
    case 'tower':
      return (
        <Building
          corner={[x + 0.28, y + 0.28]}
          side={0.42}
          floorCount={5 + extraFloorCount}
          use={use}
          colors={colors}
        />
      );
    case 'office':
      return (
        <Building
          corner={[x + 0.22, y + 0.24]}
          side={0.52}
          floorCount={2 + (extraFloorCount % 2)}
          use={use}
          colors={colors}
        />
      );
    case 'house':
      return (
        <>
          <Tree point={[x + 0.3, y + 0.3]} colors={colors} />
          <Building
            corner={[x + 0.52, y + 0.18]}
            side={0.28}
            floorCount={1}
            use={use}
            colors={colors}
          />
          <Building
            corner={[x + 0.18, y + 0.52]}
            side={0.28}
            floorCount={1}
            use={use}
            colors={colors}
          />
        </>
      );
    case 'park':
      return (
        <>
          <Tree point={[x + 0.5, y + 0.25]} colors={colors} />
          <Tree point={[x + 0.42, y + 0.74]} colors={colors} />
          {extraFloorCount > 0 && (
            <Tree point={[x + 0.72, y + 0.6]} colors={colors} />
          )}
        </>
      );
  }
}
