// Draws one overlay with @rnmapbox/maps, which takes a layer's layout and paint
// properties as one object with camelCase keys.

import { LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { memo, type ComponentProps } from 'react';
import type { MapLayer, MapOverlay } from './types';

type Filter = ComponentProps<typeof LineLayer>['filter'];

const OVERLAY_FONTS = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

const toCamelCase = (name: string): string =>
  name.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase());

function renderLayer({ id, type, filter, minzoom, layout, paint }: MapLayer) {
  const style = Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [
      toCamelCase(name),
      value,
    ])
  );
  return type === 'line' ? (
    <LineLayer
      key={id}
      id={id}
      filter={filter as Filter}
      minZoomLevel={minzoom}
      slot="middle"
      // Without emission, the night lighting darkens a line to near black.
      style={{ ...style, lineEmissiveStrength: 1 }}
    />
  ) : (
    <SymbolLayer
      key={id}
      id={id}
      filter={filter as Filter}
      minZoomLevel={minzoom}
      style={{ ...style, textFont: OVERLAY_FONTS }}
    />
  );
}

// Memoized, because ShapeSource serializes its data on every render.
export const MapboxOverlay = memo(function MapboxOverlay({
  id,
  data,
  layers,
  onPress,
}: MapOverlay) {
  return (
    <ShapeSource
      id={id}
      shape={data}
      onPress={
        onPress && (({ features: [feature] }) => feature && onPress(feature))
      }
    >
      {layers.map(renderLayer)}
    </ShapeSource>
  );
});
