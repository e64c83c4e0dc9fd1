import { printToFileAsync } from 'expo-print';

import { createPrinter } from './printer';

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
