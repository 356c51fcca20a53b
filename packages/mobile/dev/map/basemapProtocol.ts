// Serves basemap tiles from one download of the whole archive. With a range
// request per tile, some requests failed in Chromium when the camera jumped.

import { PMTiles, Protocol } from 'pmtiles';

const BASEMAP_URL = '/basemap.pmtiles';

export function createBasemapProtocol(): Protocol {
  let archive: Promise<ArrayBuffer> | undefined;
  const protocol = new Protocol();
  protocol.add(
    new PMTiles({
      getKey: () => BASEMAP_URL,
      async getBytes(offset, length) {
        archive ??= fetch(BASEMAP_URL).then(response => response.arrayBuffer());
        return { data: (await archive).slice(offset, offset + length) };
      },
    })
  );
  return protocol;
}
