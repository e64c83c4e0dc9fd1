import { Asset } from 'expo-asset';

import { REPORT_FONTS } from '../../src/utils/export/report/fonts';

/** Opens a report in a new tab, where the browser can print it, and downloads any other file. */
function showSharedFile({ fileName, mimeType, text, uri }) {
  const isReport = mimeType === 'application/pdf';
  const type = isReport ? 'text/html' : mimeType;
  const link = document.createElement('a');
  link.href = text === undefined ? uri : URL.createObjectURL(new Blob([text], { type }));
  if (isReport) link.target = '_blank';
  else link.download = fileName;
  link.click();
}

function chooseFileText() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0].text()));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function loadFont({ weight, assetModule }) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return { weight, base64: btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')) };
}

/** The browser's stand-ins for the share sheet, the file picker and the bundled fonts. */
export const BROWSER_HOST = {
  showSharedFile,
  chooseFileText,
  loadFonts: () => Promise.all(REPORT_FONTS.map(loadFont)),
};
