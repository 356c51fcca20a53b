// The animated marker as a DOM marker. A GeoJSON source updates in a worker, so
// it would lag behind the camera.

import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import type { AnimatedMarker } from '../../src/platform/map/types';

export class BrowserPuck {
  private readonly image = document.createElement('img');
  private readonly marker = new Marker({
    element: this.image,
    pitchAlignment: 'map',
    subpixelPositioning: true,
  });
  private frameId = 0;

  constructor(private readonly map: MapLibreMap) {
    this.image.alt = '';
    this.image.ariaHidden = 'true';
    this.image.style.pointerEvents = 'none';
  }

  show(puck: AnimatedMarker, imageUrl: string): void {
    cancelAnimationFrame(this.frameId);
    const srcset = `${imageUrl} ${1 / puck.scale}x`;
    if (this.image.srcset !== srcset) this.image.srcset = srcset;
    if (!this.image.isConnected) {
      this.marker.setLngLat(puck.position).addTo(this.map);
    }
    this.marker
      .setRotationAlignment(puck.headingDeg === null ? 'viewport' : 'map')
      .setRotation(puck.headingDeg ?? 0);
    this.animatePosition(puck);
  }

  hide(): void {
    cancelAnimationFrame(this.frameId);
    this.marker.remove();
  }

  private animatePosition({ position, durationMs }: AnimatedMarker): void {
    const start = this.marker.getLngLat();
    const startMs = performance.now();
    const drawFrame = () => {
      const elapsedMs = performance.now() - startMs;
      const fraction = elapsedMs >= durationMs ? 1 : elapsedMs / durationMs;
      this.marker.setLngLat([
        start.lng + (position.lng - start.lng) * fraction,
        start.lat + (position.lat - start.lat) * fraction,
      ]);
      if (fraction < 1) this.frameId = requestAnimationFrame(drawFrame);
    };
    drawFrame();
  }
}
