import { BROWSER_HOST } from './browserHost';
import { throwInjectedFailure, waitForDelay } from './faults';

// Without a browser, nothing is shown and the picker is cancelled unless a test has queued a file.
const HEADLESS_HOST = {
  showSharedFile: () => {},
  chooseFileText: async () => null,
  loadFonts: async () => [],
};

/**
 * In-memory `fileSystem`, `printer`, `filePicker` and `fileSharing` over one map of files. A "PDF"
 * holds the HTML that was printed. Tests inject faults through each service's `behaviour`.
 */
export function createFakeExportServices({ clock }) {
  const host = typeof document === 'undefined' ? HEADLESS_HOST : BROWSER_HOST;
  const files = new Map();
  let fileCount = 0;

  function addFile(directoryName, fileName, text) {
    const uri = `file:///cache/${directoryName}/${++fileCount}/${fileName}`;
    files.set(uri, { text, modifiedAtMs: clock.now() });
    return uri;
  }

  async function simulateCall({ behaviour }) {
    await waitForDelay(clock, behaviour.delayMs);
    throwInjectedFailure(behaviour, 'failureCount');
  }

  const createBehaviour = () => ({ delayMs: 0, failureCount: 0 });

  const fileSystem = {
    async writeExportFile({ fileName, text }) {
      await simulateCall(fileSystem);
      return addFile('Exports', fileName, text);
    },
    async moveToExportFile({ fileName, uri }) {
      const exportUri = await fileSystem.writeExportFile({ fileName, text: files.get(uri).text });
      files.delete(uri);
      return exportUri;
    },
    getByteCount: async (uri) => new TextEncoder().encode(files.get(uri).text).length,
    async readText(uri) {
      await simulateCall(fileSystem);
      return files.get(uri).text;
    },
    async deleteFile(uri) {
      files.delete(uri);
    },
    async deleteExportFiles({ modifiedBeforeMs = Infinity } = {}) {
      for (const [uri, { modifiedAtMs }] of files) {
        if (modifiedAtMs < modifiedBeforeMs) files.delete(uri);
      }
    },
    behaviour: createBehaviour(),
    files,
  };

  const printer = {
    loadFonts: host.loadFonts,
    async printToPdf(html) {
      await simulateCall(printer);
      return addFile('Print', 'output.pdf', html);
    },
    behaviour: createBehaviour(),
  };

  const filePicker = {
    async pickFile() {
      await simulateCall(filePicker);
      const text = filePicker.queuedTexts.shift() ?? (await host.chooseFileText());
      return text === null ? null : addFile('DocumentPicker', 'copy.json', text);
    },
    behaviour: createBehaviour(),
    queuedTexts: [],
  };

  const fileSharing = {
    async shareFile(options) {
      await simulateCall(fileSharing);
      const fileName = options.uri.split('/').at(-1);
      // A bundled asset, such as the test sound, has no entry in `files`.
      const file = { ...options, fileName, text: files.get(options.uri)?.text };
      fileSharing.sharedFiles.push(file);
      host.showSharedFile(file);
    },
    behaviour: createBehaviour(),
    sharedFiles: [],
  };

  return { filePicker, fileSharing, fileSystem, printer };
}
