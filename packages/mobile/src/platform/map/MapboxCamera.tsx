// Moves the Mapbox camera through its ref. Declarative props would ignore a
// move back to the same position after the user has panned away.

import { Camera, type CameraStop } from '@rnmapbox/maps';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import type { CameraMove } from './types';

function toCameraStop(camera: CameraMove): CameraStop {
  const { center, padding } = camera;
  return {
    centerCoordinate: [center.lng, center.lat],
    zoomLevel: camera.zoom,
    heading: camera.headingDeg,
    pitch: camera.pitchDeg,
    padding: {
      paddingTop: padding.top,
      paddingRight: padding.right,
      paddingBottom: padding.bottom,
      paddingLeft: padding.left,
    },
  };
}

export function MapboxCamera({ camera }: { camera: CameraMove }) {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [initialStop] = useState(() => toCameraStop(camera));
  useEffect(() => {
    cameraRef.current?.setCamera({
      ...toCameraStop(camera),
      animationDuration: camera.durationMs,
      animationMode: camera.easing === 'linear' ? 'linearTo' : 'easeTo',
    });
  }, [camera]);
  return <Camera ref={cameraRef} defaultSettings={initialStop} />;
}
