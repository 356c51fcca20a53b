// The driver's marker. The library's Annotation also animates, but it always
// listens for presses, and so intercepts those on a pin under it.

import { Animated, AnimatedPoint, SymbolLayer } from '@rnmapbox/maps';
import type { Point } from 'geojson';
import { useEffect, useState } from 'react';
import { Easing } from 'react-native';
import type { AnimatedMarker } from './types';

export function MapboxPuck({
  position: { lat, lng },
  imageName,
  scale,
  headingDeg,
  durationMs,
}: AnimatedMarker) {
  const [point] = useState(
    () => new AnimatedPoint({ type: 'Point', coordinates: [lng, lat] })
  );
  useEffect(() => {
    const config = {
      coordinates: [lng, lat],
      duration: durationMs,
      easing: Easing.linear,
    };
    const animation = point.timing(config);
    animation.start();
    return () => animation.stop();
  }, [point, lat, lng, durationMs]);

  return (
    // The component accepts an AnimatedPoint, which its types omit.
    <Animated.ShapeSource id="puck" shape={point as unknown as Point}>
      <SymbolLayer
        id="puck"
        style={{
          iconImage: imageName,
          iconSize: scale,
          iconRotate: headingDeg ?? 0,
          iconRotationAlignment: headingDeg === null ? 'viewport' : 'map',
          iconPitchAlignment: 'map',
          iconAllowOverlap: true,
          iconIgnorePlacement: true,
        }}
      />
    </Animated.ShapeSource>
  );
}
