// Renders the map's marker images from the theme, and the module that imports
// them. Run it after changing a report type's icon or color.

import path from 'node:path';
import openApi from '../../server/openapi.json';
import {
  getAlertAppearance,
  REPORT_TYPES,
  type AlertKind,
} from '../src/config/reportTypes';
import type { HazardKind } from '../src/services/api.generated';
import { palette } from '../src/theme';
import {
  mapLabelColors,
  mapLabelWidths,
  MARKER_PIXEL_RATIO,
  turnArrowColors,
} from '../src/theme/map';
import { writeImageModule } from './writeImageModule';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../src/assets/markers');
const HAZARD_KINDS = openApi.components.schemas.HazardKind.enum as HazardKind[];
const { white, blue, red, ink } = palette;

const drawSvg = (width: number, height: number, content: string): string => `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    width="${width * MARKER_PIXEL_RATIO}" height="${height * MARKER_PIXEL_RATIO}">
    <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
      <feDropShadow dx="0" dy="1" stdDeviation="1.4" flood-opacity="0.34"/>
    </filter>
    ${content}
  </svg>`;

function drawAlertBadge(kind: AlertKind, center: number, radius: number) {
  const { icon, color, iconColor } = getAlertAppearance(kind);
  const size = radius * 1.25;
  const corner = center - size / 2;
  return `
    <circle cx="${center}" cy="${center}" r="${radius}" fill="${color}"/>
    <path d="${icon}" fill="${iconColor}"
      transform="translate(${corner} ${corner}) scale(${size / 24})"/>`;
}

const drawReportPin = (kind: AlertKind): string =>
  drawSvg(
    46,
    51,
    `<g fill="${white}" filter="url(#shadow)">
      <circle cx="23" cy="23" r="19"/><path d="M16.5 40h13L23 48.5z"/>
    </g>${drawAlertBadge(kind, 23, 15.5)}`
  );

const drawHazardDisc = (kind: AlertKind): string =>
  drawSvg(
    36,
    36,
    `<circle cx="18" cy="18" r="13.5" fill="${white}" filter="url(#shadow)"/>
    ${drawAlertBadge(kind, 18, 11.5)}`
  );

function drawDisc(radius: number, color: string): string {
  const center = radius + 7;
  return drawSvg(
    2 * center,
    2 * center,
    `<circle cx="${center}" cy="${center}" r="${radius + 2.5}" fill="${white}" filter="url(#shadow)"/>
    <circle cx="${center}" cy="${center}" r="${radius}" fill="${color}"/>`
  );
}

const drawLabel = (width: number, color: string): string =>
  drawSvg(
    width + 8,
    42,
    `<g fill="${color}" filter="url(#shadow)">
      <rect x="4" y="4" width="${width}" height="28" rx="10"/>
      <path d="M${width / 2 - 2} 31h12l-6 7z"/>
    </g>`
  );

const svgByName: Record<string, string> = {
  destination: drawSvg(
    36,
    44,
    `<path d="M18 41.5C14 36 5.5 26 5.5 16.5a12.5 12.5 0 0 1 25 0C30.5 26 22 36 18 41.5z"
      fill="${red}" stroke="${white}" stroke-width="2" stroke-linejoin="round" filter="url(#shadow)"/>
    <circle cx="18" cy="16.5" r="4.5" fill="${white}"/>`
  ),
  origin: drawDisc(6, palette.slate),
  stop: drawDisc(11, ink),
  count: drawDisc(9, ink),
  turn_arrow_head: drawSvg(
    44,
    44,
    `<path d="M22 3l15 19H7z" fill="${turnArrowColors.fill}"
      stroke="${turnArrowColors.casing}" stroke-width="2" stroke-linejoin="round"/>
    <path d="M16.5 19h11v5h-11z" fill="${turnArrowColors.fill}"/>`
  ),
  puck_dot: drawSvg(
    52,
    52,
    `<circle cx="26" cy="26" r="25" fill="${blue}" opacity="0.18"/>
    <circle cx="26" cy="26" r="11.5" fill="${white}" filter="url(#shadow)"/>
    <circle cx="26" cy="26" r="8" fill="${blue}"/>`
  ),
  puck_arrow: drawSvg(
    72,
    72,
    `<circle cx="36" cy="36" r="31" fill="${white}" filter="url(#shadow)"/>
    <path d="M36 16l15 35-15-8-15 8z" fill="${blue}" stroke="${blue}" stroke-width="3" stroke-linejoin="round"/>`
  ),
};
for (const type of REPORT_TYPES) {
  svgByName[`report_${type}`] = drawReportPin(type);
}
for (const kind of HAZARD_KINDS) {
  svgByName[`hazard_${kind}`] = drawHazardDisc(kind);
}
for (const [variant, { background }] of Object.entries(mapLabelColors)) {
  for (const width of mapLabelWidths) {
    svgByName[`label_${variant}_${width}`] = drawLabel(width, background);
  }
}

void writeImageModule(OUTPUT_DIRECTORY, 'markerImages', svgByName);
