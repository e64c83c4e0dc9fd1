import { getRevealOffset } from './scrollOffset';

const VIEWPORT = { offset: 100, height: 200 };

test.each([
  ['a visible range keeps the offset', { top: 150, bottom: 250 }, 100],
  ['a range under the keyboard rises to the bottom edge', { top: 400, bottom: 480 }, 280],
  ['a range above the viewport drops to the top edge', { top: 40, bottom: 120 }, 40],
  ['a range taller than the viewport shows its top', { top: 400, bottom: 700 }, 400],
  ['the offset is never negative', { top: -8, bottom: 80 }, 0],
])('%s', (name, range, expectedOffset) => {
  expect(getRevealOffset(range, VIEWPORT)).toBe(expectedOffset);
});
