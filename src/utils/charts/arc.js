/** Returns the point at `angleDeg`, clockwise from the top, on a circle around (centre, centre). */
export function getArcPoint({ centre, radius, angleDeg }) {
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: centre + radius * Math.sin(angleRad), y: centre - radius * Math.cos(angleRad) };
}

/** Returns the SVG path of a clockwise arc. A full circle is drawn just short of closing. */
export function buildArcPath({ centre, radius, startAngleDeg, sweepAngleDeg }) {
  const start = getArcPoint({ centre, radius, angleDeg: startAngleDeg });
  const end = getArcPoint({
    centre,
    radius,
    angleDeg: startAngleDeg + Math.min(sweepAngleDeg, 359.9),
  });
  const largeArcFlag = sweepAngleDeg > 180 ? 1 : 0;
  return `M${start.x.toFixed(3)} ${start.y.toFixed(3)}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x.toFixed(3)} ${end.y.toFixed(3)}`;
}
