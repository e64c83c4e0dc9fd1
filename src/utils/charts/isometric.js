/**
 * Returns `projectPoint([x, y, z])`, which gives SVG coordinates, and `formatPoints(points)`, which
 * gives a polygon's `points`. One unit is `scale` long, and [0, 0, 0] is at `originX`, `originY`.
 */
export function createIsometricProjection({ originX, originY, scale }) {
  const projectPoint = ([x, y, z = 0]) => ({
    x: originX + (x - y) * scale,
    y: originY + ((x + y) / 2 - z) * scale,
  });
  const formatPoints = (points) =>
    points
      .map(projectPoint)
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');
  return { projectPoint, formatPoints };
}
