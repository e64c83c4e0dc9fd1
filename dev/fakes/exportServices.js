import { BROWSER_HOST } from './browserHost';
import { createFakeExportFiles } from './exportFiles';

// Without a browser, nothing is shown and the picker is cancelled unless a test has queued a file.
const HEADLESS_HOST = {
  showSharedFile: () => {},
  chooseFileText: async () => null,
  loadFonts: async () => [],
};

export function createFakeExportServices({ clock }) {
  const host = typeof document === 'undefined' ? HEADLESS_HOST : BROWSER_HOST;
  return createFakeExportFiles({ clock, host });
}
