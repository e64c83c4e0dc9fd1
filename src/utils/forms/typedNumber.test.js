import * as fc from 'fast-check';
import { parseTypedLevelDb } from './typedNumber';

test.each(['55.5', '55,5', '５５．５', ' 55.5 dB', '55.5dBA', '55.5 dB(A)'])(
  'reads "%s" as 55.5',
  (text) => expect(parseTypedLevelDb(text)).toBe(55.5),
);

test.each(['', '5 5', '55.5.5', '5e1', '0x37', '-55', '55 dB(C)', 'Infinity'])(
  'refuses "%s"',
  (text) => expect(parseTypedLevelDb(text)).toBeNull(),
);

test('reads back any level that is typed with one decimal', () => {
  fc.assert(
    fc.property(fc.nat(1400), (tenths) => {
      expect(parseTypedLevelDb((tenths / 10).toFixed(1))).toBe(tenths / 10);
    }),
  );
});
