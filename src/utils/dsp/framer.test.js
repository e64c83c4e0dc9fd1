import { createFramer } from './framer';

function collectFrames(options, buffers) {
  const frames = [];
  const framer = createFramer({ ...options, onFrame: (frame) => frames.push([...frame].join('')) });
  buffers.forEach((buffer) => framer.addSamples(Float32Array.from(buffer)));
  return frames;
}

test('joins and splits buffers into whole frames', () => {
  expect(collectFrames({ frameLength: 3 }, [[1], [], [2, 3, 4, 5, 6, 7]])).toEqual(['123', '456']);
});

test('overlaps frames by the hop length', () => {
  const frames = collectFrames({ frameLength: 3, hopLength: 2 }, [[1, 2, 3, 4, 5, 6, 7]]);
  expect(frames).toEqual(['123', '345', '567']);
});
