// SVG drawings of the logo for icons and launch screens.

import { logo } from '../src/theme/drawings/logo';

/** Returns an SVG document that is `pixelSize` pixels square. */
export type Drawing = (pixelSize: number) => string;

const { viewBoxSize: size, laneLine, backgroundColors } = logo;

/** A launcher shows the middle 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_ICON_SCALE = 72 / 108;
/** Enlarges the mark until it nearly fills the view box. */
const UNPADDED_SCALE = 1.33;

const createDrawing =
  (content: string): Drawing =>
  pixelSize => `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}"
      width="${pixelSize}" height="${pixelSize}">
      <linearGradient id="background" x2="1" y2="1">
        <stop stop-color="${backgroundColors[0]}"/>
        <stop offset="1" stop-color="${backgroundColors[1]}"/>
      </linearGradient>
      <mask id="lane-line">
        <rect width="${size}" height="${size}" fill="white"/>
        <path d="${laneLine.path}" fill="none" stroke="black" stroke-linecap="round"
          stroke-width="${laneLine.width}" stroke-dasharray="${laneLine.dashes.join(' ')}"/>
      </mask>
      ${content}
    </svg>`;

const drawBackground = (cornerRadius: number): string =>
  `<rect width="${size}" height="${size}" rx="${cornerRadius}" fill="url(#background)"/>`;

function scaleAroundCenter(content: string, scale: number): string {
  const offset = (size * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${content}</g>`;
}

const MARK = `
  <path d="${logo.roadPath}" fill="${logo.roadColor}" mask="url(#lane-line)"/>
  <path d="${logo.arrowPath}" fill="${logo.arrowColor}"/>`;

const SILHOUETTE = `<path d="${logo.roadPath}${logo.arrowPath}" fill="white"/>`;

export const drawings = {
  square: createDrawing(drawBackground(0) + MARK),
  roundedSquare: createDrawing(drawBackground(logo.cornerRadius) + MARK),
  circle: createDrawing(drawBackground(size / 2) + MARK),
  adaptiveBackground: createDrawing(drawBackground(0)),
  adaptiveForeground: createDrawing(
    scaleAroundCenter(MARK, ADAPTIVE_ICON_SCALE)
  ),
  silhouette: createDrawing(scaleAroundCenter(SILHOUETTE, UNPADDED_SCALE)),
};
