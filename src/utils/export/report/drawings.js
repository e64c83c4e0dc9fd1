import {
  CHART_LABEL_FONT_SIZE,
  createBandChartData,
  layOutLineChart,
} from '../../charts/lineChart';
import { buildGaugePath, GAUGE_SIZE, GAUGE_THICKNESS } from '../../charts/scoreGauge';
import { getPlanLayout } from '../../geometry/surfacePlan';
import { getLevelScale, getLevelStyle } from '../../soundMap/levelScale';
import { getGradeColorName, LIGHT_COLORS as COLORS } from '../../theme';
import { describeMap } from '../../wording/soundMap';
import { markup } from './markup';

const SPOT_RADIUS = 5;
const HOTSPOT_RADIUS = 11;

export function drawGauge({ score, grade }, size = GAUGE_SIZE) {
  const color = COLORS[getGradeColorName(grade)];
  const centre = GAUGE_SIZE / 2;
  return markup`<svg width="${size}" height="${size}" viewBox="0 0 ${GAUGE_SIZE} ${GAUGE_SIZE}"
    role="img" aria-label="${grade ? `Grade ${grade}` : 'No score yet'}">
    <g fill="none" stroke-width="${GAUGE_THICKNESS}" stroke-linecap="round">
      <path d="${buildGaugePath(100)}" stroke="${COLORS.border}"/>
      ${score > 0 && markup`<path d="${buildGaugePath(score)}" stroke="${color}"/>`}
    </g>
    <g text-anchor="middle" font-weight="800">
      <text x="${centre}" y="80" font-size="52" fill="${color}">${grade ?? '–'}</text>
      <text x="${centre}" y="120" font-size="14" fill="${COLORS.text}">${grade ? `${score} / 100` : 'No score'}</text>
    </g>
  </svg>`;
}

function drawLine({ path, color, dashPattern = [] }) {
  return markup`<path d="${path}" fill="none" stroke="${COLORS[color]}" stroke-width="2.2"
    stroke-dasharray="${dashPattern.join(' ') || 'none'}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Draws the colour and dash pattern of one of a band chart's series, for a legend. */
export function drawLineSample(series) {
  return markup`<svg width="24" height="14">${drawLine({ ...series, path: 'M2 8H22' })}</svg>`;
}

/** Draws octave spectra. Each of `series` is `{ color, dashPattern, bands }`. */
export function drawBandChart(series, { width, height }) {
  const layout = layOutLineChart({ width, height, ...createBandChartData(series) });
  const labels = [...layout.yLabels, ...layout.xLabels].map(
    ({ label, anchor, x, y }) =>
      markup`<text x="${x}" y="${y}" text-anchor="${anchor}">${label}</text>`,
  );
  return markup`<svg width="${width}" height="${height}" role="img" aria-label="Level by pitch">
    <path d="${layout.gridPath}" stroke="${COLORS.border}" fill="none"/>
    <g fill="${COLORS.textMuted}" font-size="${CHART_LABEL_FONT_SIZE}">${labels}</g>
    ${layout.lines.map(drawLine)}
  </svg>`;
}

/** Draws a surface `map` to scale, with its hotspots numbered from the strongest. */
export function drawSurfacePlan(map, { width, height }) {
  const { frame, lines, getPoint } = getPlanLayout(map, {
    width,
    height,
    padding: HOTSPOT_RADIUS + 1,
  });
  const scale = getLevelScale(map);
  const drawMarker = ({ position, levelDb }, radius, label) => {
    const { x, y } = getPoint(position);
    const { fill, labelColor } = getLevelStyle(levelDb, scale);
    return markup`<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" stroke="${label ? COLORS.text : COLORS.surface}"/>
      ${label && markup`<text x="${x}" y="${y + 4.5}" fill="${labelColor}">${label}</text>`}`;
  };
  return markup`<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"
    role="img" aria-label="${describeMap(map)}">
    <g stroke="${COLORS.textMuted}" stroke-width="2" stroke-linecap="round" fill="${COLORS.surface}">
      ${frame && markup`<rect x="${frame.x}" y="${frame.y}" width="${frame.width}" height="${frame.height}" rx="2"/>`}
      ${lines.map(({ x1, y1, x2, y2 }) => markup`<path d="M${x1} ${y1}L${x2} ${y2}"/>`)}
    </g>
    <g text-anchor="middle" font-size="13" font-weight="800">
      ${map.spots.map((spot) => drawMarker(spot, SPOT_RADIUS))}
      ${map.hotspots.map((hotspot, index) => drawMarker(hotspot, HOTSPOT_RADIUS, index + 1))}
    </g>
  </svg>`;
}
