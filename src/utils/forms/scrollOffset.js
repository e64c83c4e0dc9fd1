/**
 * Returns the scroll offset nearest to `offset` that shows `top` to `bottom` in a viewport of
 * `height`. Where that range is taller than the viewport, its top is shown.
 */
export function getRevealOffset({ top, bottom }, { offset, height }) {
  return Math.max(0, Math.min(top, Math.max(offset, bottom - height)));
}
