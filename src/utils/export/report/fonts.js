import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';

/** The bundled font files that a report embeds. */
export const REPORT_FONTS = [
  { weight: 500, assetModule: Manrope_500Medium },
  { weight: 800, assetModule: Manrope_800ExtraBold },
];
