const POINT_COUNT = 8;
/** Where the edges of two squares, one turned by 45°, cross. */
const STAR_INNER_RADIUS_RATIO = 0.765;

/** `turns` is the angle as a fraction of a full turn. */
function formatPoint(
  x: number,
  y: number,
  radius: number,
  turns: number,
): string {
  const angle = 2 * Math.PI * turns;
  return `${(x + radius * Math.cos(angle)).toFixed(1)} ${(y + radius * Math.sin(angle)).toFixed(1)}`;
}

/** Returns the SVG path of an eight-pointed star centred on `x`, `y`. */
export function createStarPath(x: number, y: number, radius: number): string {
  const vertices = Array.from({ length: 2 * POINT_COUNT }, (_, index) =>
    formatPoint(
      x,
      y,
      index % 2 ? radius * STAR_INNER_RADIUS_RATIO : radius,
      index / (2 * POINT_COUNT),
    ),
  );
  return `M${vertices.join('L')}Z`;
}

/** Returns the SVG path of a flower of eight petals centred on `x`, `y`. */
export function createRosettePath(
  x: number,
  y: number,
  radius: number,
): string {
  return Array.from({ length: POINT_COUNT }, (_, index) => {
    const formatPetalPoint = (radiusRatio: number, offset = 0): string =>
      formatPoint(x, y, radius * radiusRatio, (index + offset) / POINT_COUNT);
    const base = formatPetalPoint(0.12);
    return `M${base}Q${formatPetalPoint(0.75, -0.5)} ${formatPetalPoint(1)}Q${formatPetalPoint(0.75, 0.5)} ${base}Z`;
  }).join('');
}

/** Returns `path` with its reflections in both axes. Its commands must take `x y` pairs only. */
export function mirrorPath(path: string): string {
  const scalePath = (scaleX: number, scaleY: number): string =>
    path.replace(
      /(-?[\d.]+) (-?[\d.]+)/g,
      (_, x, y) => `${Number(x) * scaleX} ${Number(y) * scaleY}`,
    );
  return path + scalePath(1, -1) + scalePath(-1, 1) + scalePath(-1, -1);
}
