import { BROWSER_DIALOGS } from './browserDialogs';
import { createFakeExportFiles } from './exportFiles';

// Without a browser, nothing is shown and the picker is cancelled unless a test has queued a file.
const HEADLESS_DIALOGS = { showSharedFile: () => {}, chooseFileText: async () => null };

export function createFakeExportServices({ clock }) {
  const dialogs = typeof document === 'undefined' ? HEADLESS_DIALOGS : BROWSER_DIALOGS;
  return createFakeExportFiles({ clock, dialogs });
}
