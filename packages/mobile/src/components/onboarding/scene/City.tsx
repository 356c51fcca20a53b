// The drawn city: streets, the coast, a route with traffic, and buildings.

import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { palette, trafficColors } from '../../../theme';
import { cityColors, type CityColors } from '../../../theme/drawings/cityScene';
import { CityBlock } from './CityBlock';
import {
  BLOCKS,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  tracePath,
  type Block,
} from './cityPlan';

const ROUTE_PATH = tracePath([1, 2.6], [1, 0], [-1, 0], [-1, -3]);

const traceLots = (blocks: Block[]): string =>
  blocks
    .map(
      ({ x, y }) =>
        `${tracePath([x + 0.14, y + 0.14], [x + 0.86, y + 0.14], [x + 0.86, y + 0.86], [x + 0.14, y + 0.86])}Z`
    )
    .join('');

const BUILT_LOTS_PATH = traceLots(BLOCKS.filter(block => block.use !== 'park'));
const PARK_LOTS_PATH = traceLots(BLOCKS.filter(block => block.use === 'park'));

function Coast({ colors }: { colors: CityColors }) {
  return (
    <>
      <Path
        d={tracePath([1.12, -4], [9, -4], [9, 7], [1.12, 7])}
        fill={colors.park}
      />
      <Path
        d="M420 268C372 286 362 322 312 340S246 392 196 408S110 470 60 486L-10 540H420Z"
        fill={colors.water}
        stroke={colors.sand}
        strokeWidth={12}
      />
      <Path
        d="M352 352q5-5 10 0t10 0M246 424q5-5 10 0t10 0M340 440q5-5 10 0t10 0M190 458q5-5 10 0t10 0M296 408h40"
        fill="none"
        stroke={colors.wave}
        strokeWidth={2}
      />
      <Path d="M317 368v26h-16zM320 376v18h11z" fill={palette.white} />
      <Path d="M299 397h35l-7 8h-22z" fill={palette.orange} />
    </>
  );
}

export const City = memo(function City() {
  const theme = useTheme();
  const colors = cityColors[theme.colorScheme];
  return (
    <>
      <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={colors.street} />
      <G strokeLinejoin="round" strokeLinecap="round">
        <Path
          d={BUILT_LOTS_PATH}
          fill={colors.block}
          stroke={colors.block}
          strokeWidth={4}
        />
        <Path
          d={PARK_LOTS_PATH}
          fill={colors.park}
          stroke={colors.park}
          strokeWidth={4}
        />
        <Coast colors={colors} />
        <G fill="none" strokeWidth={5}>
          <Path
            d={tracePath([1, -0.3], [1, -1.6])}
            stroke={trafficColors.heavy}
          />
          <Path d={tracePath([1, -1.6], [1, -3])} stroke={trafficColors.slow} />
          <Path d={tracePath([-1.4, 0], [-4, 0])} stroke={trafficColors.slow} />
          <Path
            d={ROUTE_PATH}
            stroke={theme.colors.routeCasing}
            strokeWidth={11}
          />
          <Path d={ROUTE_PATH} stroke={theme.colors.route} strokeWidth={7.5} />
        </G>
      </G>
      {BLOCKS.map(block => (
        <CityBlock
          key={`${block.x},${block.y}`}
          block={block}
          colors={colors}
        />
      ))}
    </>
  );
});
