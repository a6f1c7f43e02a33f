import { gradients } from './tokens';

export const LOGO_VIEW_BOX = '0 0 64 64';

/** A setting sun above three bars of reflection. */
export const LOGO_PATH =
  'M8.1 27.8A24 24 0 0 1 55.9 27.8A3 3 0 0 1 52.9 31H11.1A3 3 0 0 1 8.1 27.8Z' +
  'M6.5 35.5h51a2.5 2.5 0 0 1 0 5h-51a2.5 2.5 0 0 1 0-5Z' +
  'M16.5 44.5h31a2.5 2.5 0 0 1 0 5h-31a2.5 2.5 0 0 1 0-5Z' +
  'M26.5 53.5h11a2.5 2.5 0 0 1 0 5h-11a2.5 2.5 0 0 1 0-5Z';

export const LOGO_GRADIENT_STOPS = gradients.brand.map((color, index) => ({
  color,
  offset: index / (gradients.brand.length - 1),
}));

const stopElements = LOGO_GRADIENT_STOPS.map(
  ({ color, offset }) => `<stop offset="${offset}" stop-color="${color}"/>`,
).join('');

/** The logo as a standalone document, for web pages and app icons. */
export const LOGO_SVG =
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${LOGO_VIEW_BOX}">` +
  `<linearGradient id="logo" x1="0" y1="0" x2="0" y2="1">${stopElements}</linearGradient>` +
  `<path d="${LOGO_PATH}" fill="url(#logo)"/></svg>`;
