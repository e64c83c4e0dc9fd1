import { getUtf8ByteCount, MAX_STORED_BYTE_COUNT } from '../src/utils/store/persistEngine';
import { parseRecords, serializeRecords } from '../src/utils/store/storedFormat';
import { createFullRecords } from './fullRecords';

const storedText = serializeRecords(createFullRecords(200));

test('200 fully used properties fit in storage', () => {
  expect(getUtf8ByteCount(storedText)).toBeLessThanOrEqual(MAX_STORED_BYTE_COUNT);
});

test('200 fully used properties load', () => {
  expect(parseRecords(storedText).properties).toHaveLength(200);
});
