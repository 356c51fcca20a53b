// Alert pins. Pins that would overlap merge into a cluster, which shows its
// most urgent type and a count.

import Supercluster from 'supercluster';
import type { MapOverlay } from '../../../platform/map/types';
import type {
  LatLng,
  Report,
  ReportType,
} from '../../../services/api.generated';
import { palette } from '../../../theme';
import { mapSizes, mapTextSizes } from '../../../theme/map';
import { createCollection, createPoint, MARKER_SCALE } from './features';

const MAX_CLUSTER_ZOOM = 15;
const MAX_DISPLAYED_COUNT = 99;
const SELECTED_PIN_SCALE = 1.4;

const URGENCY: Record<ReportType, number> = {
  closure: 11,
  accident: 10,
  emergency_vehicle: 9,
  traffic_jam: 8,
  police: 7,
  hazard: 6,
  weather: 5,
  roadworks: 4,
  railway_crossing: 3,
  camera_speed: 2,
  camera_redlight: 1,
};

type PinSource = Pick<Report, 'id' | 'type'>;

export type ReportIndex = Supercluster<PinSource, Pick<Report, 'type'>>;

/** What a tap on a pin leads to: a report, or a zoom that splits a cluster. */
export type PinTarget = { id: string } | (LatLng & { expansionZoom: number });

export function createReportIndex(reports: Report[]): ReportIndex {
  const index: ReportIndex = new Supercluster({
    radius: mapSizes.clusterRadius,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ type }) => ({ type }),
    reduce(cluster, { type }) {
      if (URGENCY[type] > URGENCY[cluster.type]) cluster.type = type;
    },
  });
  return index.load(
    reports.map(({ id, type, lat, lng }) =>
      createPoint({ lat, lng }, { id, type })
    )
  );
}

const createPin = (
  position: LatLng,
  type: ReportType,
  properties: PinTarget & { count?: string; isSelected?: boolean }
) =>
  createPoint(position, {
    image: `report_${type}`,
    scale: MARKER_SCALE * (properties.isSelected ? SELECTED_PIN_SCALE : 1),
    ...properties,
  });

function listPins(index: ReportIndex, zoom: number) {
  return index
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      if (!('cluster' in properties)) {
        return createPin({ lat, lng }, properties.type, { id: properties.id });
      }
      return createPin({ lat, lng }, properties.type, {
        lat,
        lng,
        expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
        count: `${Math.min(properties.point_count, MAX_DISPLAYED_COUNT)}`,
      });
    });
}

/** `selectedReport` must not be in `index`, so that no cluster hides it. */
export function buildReportOverlay(
  index: ReportIndex,
  zoom: number,
  selectedReport: Report | undefined
): MapOverlay {
  const pins = listPins(index, zoom);
  if (selectedReport) {
    const { id, type } = selectedReport;
    pins.push(createPin(selectedReport, type, { id, isSelected: true }));
  }
  const { x, y } = mapSizes.countOffset;
  return {
    id: 'reports',
    data: createCollection(pins),
    layers: [
      {
        id: 'report-pins',
        type: 'symbol',
        layout: {
          'symbol-z-order': 'source',
          'icon-image': ['get', 'image'],
          'icon-size': ['get', 'scale'],
          'icon-anchor': 'bottom',
          'icon-allow-overlap': true,
        },
      },
      {
        id: 'report-counts',
        type: 'symbol',
        filter: ['has', 'count'],
        layout: {
          'icon-image': 'count',
          'icon-size': MARKER_SCALE,
          'icon-offset': [x / MARKER_SCALE, y / MARKER_SCALE],
          'icon-allow-overlap': true,
          'text-field': ['get', 'count'],
          'text-size': mapTextSizes.count,
          'text-offset': [x / mapTextSizes.count, y / mapTextSizes.count],
          'text-allow-overlap': true,
        },
        paint: { 'text-color': palette.white },
      },
    ],
  };
}
