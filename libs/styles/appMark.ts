const BEAD_COUNT = 12;

const APP_MARK_BACKGROUND = '#0B7A68';

interface AppMarkOptions {
  /** The side of the square that is shown, centred on the 108-unit canvas of an adaptive icon. */
  viewSize: number;
  /** Absent for a mark with no background. */
  cornerRadius?: number;
  isMonochrome?: boolean;
}

/** Returns Wird's icon as SVG: a ring of prayer beads around a crescent. */
export function createAppMarkSvg({
  viewSize,
  cornerRadius,
  isMonochrome,
}: AppMarkOptions): string {
  const origin = -viewSize / 2;
  const gold = isMonochrome ? '#FFFFFF' : '#F6D98B';
  const beads = Array.from(
    { length: BEAD_COUNT - 1 },
    (_, index) =>
      `<circle cy="23" r="3.7" transform="rotate(${((index + 1) * 360) / BEAD_COUNT})"/>`,
  );
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect x="${origin}" y="${origin}" width="${viewSize}" height="${viewSize}" rx="${cornerRadius}" fill="${APP_MARK_BACKGROUND}"/>`;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">`,
    background,
    '<g transform="translate(0 -1.5)" fill="#FFFFFF">',
    ...beads,
    `<path fill="${gold}" d="M0 17.5Q8.4 23.5 0 31Q-8.4 23.5 0 17.5Z"/>`,
    `<path fill="${gold}" transform="rotate(-35)" d="M9.6 -8A12.5 12.5 0 1 0 9.6 8A9.6 9.6 0 1 1 9.6 -8Z"/>`,
    '</g></svg>',
  ].join('');
}
