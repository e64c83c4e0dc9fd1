import { LIGHT_COLORS as COLORS } from '../../theme';
import { markup } from './markup';

// A4 is 793.7 by 1122.5 CSS pixels. Android prints at that scale, and iOS shrinks the content to
// the paper's width. A page is slightly smaller, so that rounding never adds a blank one.
const PAGE_SIZE_PX = { width: 793, height: 1114 };

const PAGE_RULES = markup`
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  width: ${PAGE_SIZE_PX.width}px; background: ${COLORS.surface}; color: ${COLORS.text};
  font-weight: 500; font-family: Manrope, -apple-system, Roboto, 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif;
  font-variant-numeric: tabular-nums;
}
.page {
  display: flex; flex-direction: column; overflow: hidden;
  height: ${PAGE_SIZE_PX.height}px; padding: 38px 48px 30px;
}
.page + .page { page-break-before: always; }
.page > * { flex: none; }
.page > .spacer { flex: 0 1 26px; min-height: 9px; }
.page > .closing { margin-top: auto; }
header, footer { display: flex; align-items: center; justify-content: space-between; gap: 24px; }
header { color: ${COLORS.textMuted}; font-size: 11.5px; white-space: nowrap; }
.subject { overflow: hidden; text-overflow: ellipsis; }
.closing { --unit: 11.5px; }
footer { margin-top: 8px; padding-top: 8px; border-top: 1px solid ${COLORS.border}; }
.brand { color: ${COLORS.accent}; font-size: 16px; font-weight: 800; letter-spacing: -0.3px; }
`;

// Sizes are multiples of the page's --unit, which a dense page reduces.
const TEXT_RULES = markup`
.page { --unit: 13px; font-size: var(--unit); line-height: 1.4; }
.page.dense { --unit: 11.25px; }
h1 { font-size: 30px; line-height: 1.25; letter-spacing: -0.6px; }
h1.long { font-size: 18px; line-height: 1.35; letter-spacing: 0; }
h2 { margin-bottom: 0.4em; font-size: calc(1.25 * var(--unit)); }
h1, h2, b { font-weight: 800; }
.headline { font-size: 22px; line-height: 1.25; font-weight: 800; letter-spacing: -0.3px; }
.figure { font-size: calc(1.3 * var(--unit)); font-weight: 800; white-space: nowrap; }
.small, thead th { font-size: calc(0.88 * var(--unit)); }
.print { color: ${COLORS.textMuted}; font-size: calc(0.8 * var(--unit)); line-height: 1.35; }
.muted { color: ${COLORS.textMuted}; }
.accent { color: ${COLORS.accent}; }
.nowrap { white-space: nowrap; }
.caption { margin-top: 5px; }
.user { overflow-wrap: anywhere; }
.lines { white-space: pre-line; }
.clamped { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; }
`;

const PART_RULES = markup`
svg { display: block; flex: none; }
svg text { font-family: inherit; }
.row { display: flex; gap: 8px; }
.row.wide { gap: 22px; }
.row.centred { align-items: center; }
.fill { flex: 1; min-width: 0; }
.stack { display: flex; flex-direction: column; gap: 6px; }
.tight { gap: 3px; }
.card { padding: 10px 14px; border-radius: 14px; background: ${COLORS.background}; }
.card.info { background: ${COLORS.accentMuted}; }
.card.caution { background: ${COLORS.warningMuted}; }
.card.verdict { padding: 14px 18px; background: ${COLORS.accent}; color: ${COLORS.onAccent}; }
.grid { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; }
.card.plan { gap: 24px; padding-right: 24px; }
.dense .card.plan { gap: 8px; padding: 8px 12px 8px 8px; }
.dense .plan svg { width: 108px; height: 84px; }
.dense .plan .stack { gap: 3px; font-size: 9px; }
.dense .maps { display: grid; grid-template-columns: 1fr 1fr; }
.methods { display: grid; grid-template-columns: 1fr 1fr 1fr; gap: 4px 16px; }
.legend { display: flex; gap: 12px; }
.room { padding: 7px 0; border-top: 1px solid ${COLORS.border}; }
.rank {
  flex: none; width: 1.5em; height: 1.5em; margin-right: 2px; border-radius: 50%; text-align: center; font-weight: 800;
  line-height: 1.5;
}
table { width: 100%; border-collapse: collapse; }
th, td { padding: 7px 0 7px 10px; text-align: right; }
th:first-child, td:first-child { padding-left: 0; text-align: left; }
thead th { padding-top: 0; color: ${COLORS.textMuted}; font-weight: 500; white-space: nowrap; }
tbody tr { border-top: 1px solid ${COLORS.border}; }
.dense td { padding-top: 3px; padding-bottom: 3px; }
td.band { width: 5.4em; }
.comparison { table-layout: fixed; }
.comparison td { padding: 3px; text-align: center; }
.comparison td:first-child { width: 104px; padding-left: 0; text-align: left; }
.comparison thead td { padding-bottom: 8px; vertical-align: top; }
.comparison svg { margin: 0 auto 2px; }
.dense .cell { padding: 2px; }
.cell { padding: 5px 2px; border-radius: 9px; font-weight: 800; }
.cell.best { background: ${COLORS.accentMuted}; color: ${COLORS.accent}; }
.cell.muted { font-weight: 500; }
`;

function renderFontFace({ weight, base64 }) {
  return markup`@font-face {
    font-family: Manrope; font-weight: ${weight}; font-display: swap;
    src: url(data:font/ttf;base64,${base64});
  }`;
}

/** Returns the report's CSS, which embeds `fonts` (`{ weight, base64 }`). */
export function renderStyles(fonts) {
  return [fonts.map(renderFontFace), PAGE_RULES, TEXT_RULES, PART_RULES];
}
