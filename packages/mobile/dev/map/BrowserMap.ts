// Applies MapViewProps to a maplibre-gl map. Browser tests read its state from
// the container's `data-map-idle` attribute and `browserMap` property.

import { Map as MapLibreMap, type GeoJSONSource } from 'maplibre-gl';
import type {
  CameraMove,
  MapLayer,
  MapViewProps,
} from '../../src/platform/map/types';
import { FIRST_LABEL_LAYER_ID, STYLE_URLS } from './basemapStyles';
import { BrowserPuck } from './BrowserPuck';
import { watchLongPress } from './watchLongPress';

export interface MapContainer extends HTMLElement {
  browserMap?: BrowserMap;
}

export const OVERLAY_FONT = 'Inter SemiBold';

const PRESS_TOLERANCE_PX = 8;

const toCameraOptions = (camera: CameraMove) => ({
  center: camera.center,
  zoom: camera.zoom,
  bearing: camera.headingDeg,
  pitch: camera.pitchDeg,
  padding: camera.padding,
});

export class BrowserMap {
  readonly map: MapLibreMap;
  private readonly puck: BrowserPuck;
  private readonly resizeObserver: ResizeObserver;

  constructor(
    private readonly container: MapContainer,
    private readonly images: Map<string, HTMLImageElement>,
    public props: MapViewProps
  ) {
    this.map = new MapLibreMap({
      container,
      style: STYLE_URLS[props.colorScheme],
      attributionControl: false,
      fadeDuration: 0,
      trackResize: false,
      locale: { 'Map.Title': props.accessibilityLabel },
    }).jumpTo(toCameraOptions(props.camera));
    this.puck = new BrowserPuck(this.map);
    // A screen under another one has no size, and keeps its last frame.
    this.resizeObserver = new ResizeObserver(() => {
      const { clientWidth, clientHeight } = this.map.getCanvas();
      const hasSizeChanged =
        clientWidth !== container.clientWidth ||
        clientHeight !== container.clientHeight;
      if (hasSizeChanged) this.map.resize();
    });
    this.resizeObserver.observe(container);
    container.browserMap = this;
    this.addEventListeners();
    this.drawPuck();
    this.reportViewport();
  }

  update(props: MapViewProps): void {
    const previous = this.props;
    this.props = props;
    if (props.colorScheme !== previous.colorScheme) {
      this.map.setStyle(STYLE_URLS[props.colorScheme], { diff: false });
    }
    props.overlays.forEach(({ id, data }, index) => {
      if (data === previous.overlays[index]?.data) return;
      void this.map.getSource<GeoJSONSource>(id)?.setData(data);
    });
    if (props.puck !== previous.puck) this.drawPuck();
    if (props.camera !== previous.camera) this.moveCamera(props.camera);
  }

  remove(): void {
    this.resizeObserver.disconnect();
    this.puck.hide();
    this.map.remove();
  }

  private addEventListeners(): void {
    const { map, container } = this;
    // An error from the map's worker has no stack, and would log as "Error".
    map.on('error', ({ error }) =>
      console.error(`maplibre-gl: ${error.message}`)
    );
    map.on('style.load', () => this.addOverlays());
    map.on('dataloading', () => (container.dataset.mapIdle = 'false'));
    map.on('idle', () => (container.dataset.mapIdle = 'true'));
    map.on('movestart', event => {
      container.dataset.mapIdle = 'false';
      if (event.originalEvent) this.props.onUserMove?.();
    });
    map.on('move', () => this.reportViewport());
    map.on('click', ({ point }) => this.pressFeatureAt(point.x, point.y));
    watchLongPress(map, position => this.props.onLongPress?.(position));
  }

  private addOverlays(): void {
    for (const [name, image] of this.images) {
      if (!this.map.hasImage(name)) this.map.addImage(name, image);
    }
    for (const { id, data, layers } of this.props.overlays) {
      this.map.addSource(id, { type: 'geojson', data });
      for (const layer of layers) this.addLayer(layer, id);
    }
  }

  private addLayer(layer: MapLayer, source: string): void {
    if (layer.type === 'line') {
      this.map.addLayer({ ...layer, source }, FIRST_LABEL_LAYER_ID);
      return;
    }
    const layout = { ...layer.layout, 'text-font': [OVERLAY_FONT] };
    this.map.addLayer({ ...layer, source, layout });
  }

  private drawPuck(): void {
    const { puck } = this.props;
    const image = puck && this.images.get(puck.imageName);
    if (puck && image) this.puck.show(puck, image.src);
    else this.puck.hide();
  }

  private moveCamera(camera: CameraMove): void {
    this.map.easeTo({
      ...toCameraOptions(camera),
      duration: camera.durationMs,
      ...(camera.easing === 'linear' && { easing: fraction => fraction }),
    });
  }

  private reportViewport(): void {
    const [southWest, northEast] = this.map.getBounds().toArray();
    this.props.onViewportChange({
      bounds: [...southWest, ...northEast],
      zoom: this.map.getZoom(),
    });
  }

  private pressFeatureAt(x: number, y: number): void {
    const features = this.map.queryRenderedFeatures([
      [x - PRESS_TOLERANCE_PX, y - PRESS_TOLERANCE_PX],
      [x + PRESS_TOLERANCE_PX, y + PRESS_TOLERANCE_PX],
    ]);
    for (const feature of features) {
      const overlay = this.props.overlays.find(
        ({ id }) => id === feature.source
      );
      if (overlay?.onPress) return overlay.onPress(feature);
    }
  }
}
