import { normalizeDigits, parseDecimal, trimInput } from '../input';
import type { Position } from './position';

export const MAX_DEGREES: Position = { lat: 90, lng: 180 };

/** The positive and the negative hemisphere, in English, Turkish, Russian, Arabic and Urdu. */
const HEMISPHERE_PATTERNS = {
  lat: { positive: /^(n|k|с|شمال)/i, negative: /^(s|g|ю|جنوب)/i },
  lng: { positive: /^(e|d|в|م?شرق)/i, negative: /^(w|b|з|م?غرب)/i },
};
const COORDINATE_PATTERN = /^([NSEW]?)(.*\d)[\s°º'′’"″”]*(\D*)$/i;
const UNIT_SEPARATOR_PATTERN = /[\s°º'′’]+/;
const MAX_TEXT_LENGTH = 100;

/** Parses decimal degrees, or degrees, minutes and seconds, with a sign or a hemisphere. */
export function parseCoordinate(
  text: string,
  axis: keyof Position,
): number | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const [, prefix = '', magnitude = '', suffix = ''] =
    COORDINATE_PATTERN.exec(normalizeDigits(trimInput(text))) ?? [];
  const parts = magnitude
    .trim()
    .split(UNIT_SEPARATOR_PATTERN)
    .map(part => parseDecimal(part) ?? NaN);
  const [degrees = NaN, minutes = 0, seconds = 0] = parts;
  const isWellFormed =
    parts.length <= 3 &&
    parts.slice(0, -1).every(Number.isInteger) &&
    [minutes, seconds].every(value => value >= 0 && value < 60);
  const absoluteValue = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  if (!isWellFormed || !(absoluteValue <= MAX_DEGREES[axis])) return undefined;

  const hemisphere = prefix + suffix;
  const hasMinusSign = degrees < 0 || Object.is(degrees, -0);
  if (
    hemisphere === ''
      ? hasMinusSign
      : HEMISPHERE_PATTERNS[axis].negative.test(hemisphere)
  )
    return -absoluteValue;
  const isPositive =
    hemisphere === '' || HEMISPHERE_PATTERNS[axis].positive.test(hemisphere);
  return isPositive && !hasMinusSign ? absoluteValue : undefined;
}

/** Splits a latitude and longitude that were copied from a map as one text. */
export function splitCoordinatePair(
  text: string,
): Record<keyof Position, string> | undefined {
  if (
    text.length > MAX_TEXT_LENGTH ||
    parseCoordinate(text, 'lat') !== undefined
  )
    return undefined;
  const pairText = trimInput(text).replace(/[()]/g, '');
  return [...pairText.matchAll(/[,،;]\s*|\s+/g)]
    .map(({ 0: separator, index }) => ({
      lat: pairText.slice(0, index),
      lng: pairText.slice(index + separator.length),
    }))
    .find(
      pair =>
        parseCoordinate(pair.lat, 'lat') !== undefined &&
        parseCoordinate(pair.lng, 'lng') !== undefined,
    );
}
