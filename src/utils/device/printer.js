import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { REPORT_FONTS } from '../export/report/fonts';

// ISO 216 A4 in points. The library's default is US Letter, and iOS ignores the CSS page size.
const A4_SIZE_PT = { width: 595, height: 842 };

async function loadFont({ weight, assetModule }) {
  // In a release, this resolves the bundled file and uses no network.
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return { weight, base64: await new File(localUri).base64() };
}

export function createPrinter() {
  return {
    /**
     * Resolves to the fonts to embed, as `{ weight, base64 }`: the printing web view cannot reach
     * the app's own. After a failure it resolves to none, and the report uses the system font.
     */
    loadFonts: () => Promise.all(REPORT_FONTS.map(loadFont)).catch(() => []),
    /** Resolves to the URI of a PDF in the cache. The pages have no margins. */
    async printToPdf(html) {
      // Without textZoom, Android's WebView applies the system font scale to the fixed pages.
      const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, textZoom: 100 });
      return uri;
    },
  };
}
