// The preview's map: maplibre-gl on the demo region's basemap.

import { addProtocol, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef, type CSSProperties } from 'react';
import type { MapViewProps } from '../../src/platform/map/types';
import { darkColors, fonts, lightColors } from '../../src/theme';
import { createBasemapProtocol } from './basemapProtocol';
import { BrowserMap, OVERLAY_FONT } from './BrowserMap';

setWorkerUrl(workerUrl);
addProtocol('pmtiles', createBasemapProtocol().tile);

/** The map rasterizes each glyph once, so its fonts must load before it. */
function loadFonts(): Promise<unknown> {
  return Promise.all(
    ['Inter Medium', OVERLAY_FONT].map(family =>
      document.fonts.load(`12px "${family}"`)
    )
  );
}

async function loadImages(
  sources: MapViewProps['images']
): Promise<Map<string, HTMLImageElement>> {
  const entries = Object.entries(sources).map(async ([name, source]) => {
    const image = new Image();
    // Vite resolves an imported image to its URL.
    image.src = String(source);
    await image.decode();
    return [name, image] as const;
  });
  return new Map(await Promise.all(entries));
}

export function BrowserMapView(props: MapViewProps) {
  const { images, attributionInset, colorScheme } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<BrowserMap>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current;
    let isMounted = true;
    void Promise.all([loadImages(images), loadFonts()]).then(([elements]) => {
      if (!isMounted || !container) return;
      mapRef.current = new BrowserMap(container, elements, getProps());
    });
    return () => {
      isMounted = false;
      mapRef.current?.remove();
      mapRef.current = null;
    };
  }, [images]);

  useEffect(() => mapRef.current?.update(props), [props]);

  const colors = colorScheme === 'dark' ? darkColors : lightColors;
  return (
    <>
      <div ref={containerRef} data-map-idle="false" style={styles.map} />
      <small
        style={{
          ...styles.attribution,
          ...attributionInset,
          color: colors.secondaryText,
          background: colors.background,
        }}
      >
        © OpenStreetMap contributors
      </small>
    </>
  );
}

const styles = {
  map: { position: 'absolute', inset: 0 },
  attribution: {
    position: 'absolute',
    padding: '1px 6px',
    borderRadius: 6,
    font: `10px/14px ${fonts.medium}`,
    pointerEvents: 'none',
  },
} satisfies Record<string, CSSProperties>;
