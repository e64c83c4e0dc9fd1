import { printToFileAsync } from 'expo-print';

// ISO 216 A4 in points. The library's default is US Letter, and iOS ignores the CSS page size.
const A4_SIZE_PT = { width: 595, height: 842 };

/** `printToPdf` resolves to the URI of a PDF in the cache. The pages have no margins. */
export function createPrinter() {
  return {
    async printToPdf(html) {
      // Without textZoom, Android's WebView applies the system font scale to the fixed pages.
      const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, textZoom: 100 });
      return uri;
    },
  };
}
