export const LIGHT_COLORS = {
  background: '#F6F4EF',
  surface: '#FFFFFF',
  surfaceMuted: '#ECE9E1',
  border: '#E0DCD2',
  text: '#14211F',
  textMuted: '#566461',
  accent: '#0B6B62',
  accentMuted: '#DCEFEA',
  onAccent: '#FFFFFF',
  success: '#14734A',
  successMuted: '#DFF1E7',
  warning: '#7D5500',
  warningMuted: '#FAEED0',
  danger: '#B3263A',
  dangerMuted: '#FAE6E8',
  gradeA: '#14734A',
  gradeB: '#4F7314',
  gradeC: '#8F6200',
  gradeD: '#B24A12',
  gradeE: '#B3263A',
  seriesCentre: '#566461',
  seriesWindow: '#1D6FC2',
  seriesWall: '#B24A12',
  seriesDoor: '#8438A8',
  scrim: 'rgba(12, 20, 19, 0.55)',
};

export const DARK_COLORS = {
  background: '#0C1413',
  surface: '#162120',
  surfaceMuted: '#1F2D2B',
  border: '#2A3937',
  text: '#EEF4F2',
  textMuted: '#9CAEAA',
  accent: '#5FD8C5',
  accentMuted: '#153732',
  onAccent: '#06201C',
  success: '#5FD69B',
  successMuted: '#143326',
  warning: '#F2C14E',
  warningMuted: '#352D14',
  danger: '#FF7D8C',
  dangerMuted: '#3B1D23',
  gradeA: '#5FD69B',
  gradeB: '#B3D665',
  gradeC: '#F2C14E',
  gradeD: '#FF9A5C',
  gradeE: '#FF7D8C',
  seriesCentre: '#9CAEAA',
  seriesWindow: '#6FB4FF',
  seriesWall: '#FF9A5C',
  seriesDoor: '#D3A0F5',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

// The names of the foreground and background colours of each tone of a badge or notice.
export const TONE_COLOR_NAMES = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentMuted' },
  success: { foreground: 'success', background: 'successMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
};

/** Returns the name of the colour of `grade`, which is null for an unfinished diagnosis. */
export function getGradeColorName(grade) {
  return grade ? `grade${grade}` : 'textMuted';
}

export const FONT_FAMILIES = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 52, lineHeight: 62 },
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  heading: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  subheading: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
};

// From this system font scale on, a layout gives up its columns or extras to make room for text.
export const LARGE_FONT_SCALE = 1.3;

export const SIZES = {
  screenMargin: 20,
  gap: 12,
  cardPadding: 16,
  tablePadding: 10,
  cardRadius: 20,
  buttonHeight: 54,
  touchTarget: 44,
  maxContentWidth: 560,
};
