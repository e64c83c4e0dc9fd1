import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { createPrinter } from './printer';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/a.pdf', numberOfPages: 1 })),
}));

test('prints on A4 at a fixed text size', async () => {
  await createPrinter().printToPdf('<p>Report</p>');
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('resolves to the URI of the PDF', async () => {
  expect(await createPrinter().printToPdf('')).toBe('file:///cache/Print/a.pdf');
});

test('loads each bundled font as base64', async () => {
  const file = new File(Paths.cache, 'font.ttf');
  file.write('font');
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: file.uri }) });
  expect(await createPrinter().loadFonts()).toEqual([
    { weight: 500, base64: 'Zm9udA==' },
    { weight: 800, base64: 'Zm9udA==' },
  ]);
});

test('resolves to no fonts when one cannot be read', async () => {
  Asset.fromModule.mockReturnValue({ downloadAsync: () => Promise.reject(new Error('No asset')) });
  expect(await createPrinter().loadFonts()).toEqual([]);
});
