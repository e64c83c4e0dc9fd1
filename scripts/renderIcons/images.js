import { getArcPoint } from '../../src/utils/charts/arc';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/utils/theme';

// The mark is the app's score gauge around four level bars that decay to silence.

const CANVAS_SIZE = 1024;
const GAUGE_RADIUS = 316;
const GAUGE_STROKE_WIDTH = 76;
const GAUGE_START_DEG = -135;
const GAUGE_END_DEG = 135;
const GAUGE_VALUE_DEG = 88;
const BAR_HEIGHTS = [300, 190, 112, 62];
const BAR_WIDTH = 62;
const BAR_PITCH = 98;

// The gauge is open at the bottom, so a geometrically centred mark looks too high.
const OPTICAL_OFFSET_Y = 22;

// Android shows the central 72 dp of a 108 dp adaptive icon.
const ADAPTIVE_SCALE = 72 / 108;

const ON_ACCENT_COLORS = { gauge: DARK_COLORS.accent, bars: LIGHT_COLORS.background };
const ON_LIGHT_COLORS = { gauge: LIGHT_COLORS.accent, bars: LIGHT_COLORS.text };
const ON_DARK_COLORS = { gauge: DARK_COLORS.accent, bars: DARK_COLORS.text };
const MONOCHROME_COLORS = { gauge: '#000000', bars: '#000000' };

function formatGaugePoint(angleDeg) {
  const { x, y } = getArcPoint({ centre: 0, radius: GAUGE_RADIUS, angleDeg });
  return `${x} ${y}`;
}

function drawGaugeArc({ endDeg, color, opacity }) {
  const start = formatGaugePoint(GAUGE_START_DEG);
  const end = formatGaugePoint(endDeg);
  return `<path d="M ${start} A ${GAUGE_RADIUS} ${GAUGE_RADIUS} 0 1 1 ${end}" fill="none"
    stroke="${color}" stroke-width="${GAUGE_STROKE_WIDTH}" stroke-linecap="round"
    opacity="${opacity}"/>`;
}

function drawBars(color) {
  // The tall bars carry the visual weight, so the group sits right of centre.
  const firstBarX = -164;
  return BAR_HEIGHTS.map(
    (height, index) => `<rect x="${firstBarX + index * BAR_PITCH}" y="${-height / 2}"
      width="${BAR_WIDTH}" height="${height}" rx="${BAR_WIDTH / 2}" fill="${color}"/>`,
  ).join('');
}

function drawMark(colors, scale) {
  const centre = CANVAS_SIZE / 2;
  return `<g transform="translate(${centre} ${centre}) scale(${scale})
      translate(0 ${OPTICAL_OFFSET_Y})">
    ${drawGaugeArc({ endDeg: GAUGE_END_DEG, color: colors.gauge, opacity: 0.28 })}
    ${drawGaugeArc({ endDeg: GAUGE_VALUE_DEG, color: colors.gauge, opacity: 1 })}
    ${drawBars(colors.bars)}
  </g>`;
}

function drawBackground(cornerRadius) {
  return `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${LIGHT_COLORS.accent}"/>`;
}

function createImage(fileName, shapes, sizePx = CANVAS_SIZE) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${shapes.join('')}</svg>`;
  return { fileName, sizePx, svg };
}

export const IMAGES = [
  createImage('icon.png', [drawBackground(0), drawMark(ON_ACCENT_COLORS, 1)]),
  createImage('adaptive-icon.png', [drawMark(ON_ACCENT_COLORS, ADAPTIVE_SCALE)]),
  createImage('adaptive-icon-monochrome.png', [drawMark(MONOCHROME_COLORS, ADAPTIVE_SCALE)]),
  createImage('splash-light.png', [drawMark(ON_LIGHT_COLORS, 1.3)]),
  createImage('splash-dark.png', [drawMark(ON_DARK_COLORS, 1.3)]),
  createImage('favicon.png', [drawBackground(224), drawMark(ON_ACCENT_COLORS, 1.15)], 96),
];
