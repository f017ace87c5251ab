import { parsePosition } from '.';

test.each([
  ['21.4225', '39.8262', 21.4225, 39.8262],
  [' 21,4225 ', '−39,8262', 21.4225, -39.8262],
  ['\u200f٢١٫٤٢٢٥', '۳۹.۸۲۶۲', 21.4225, 39.8262],
  ['-0.5', '-0° 30′', -0.5, -0.5],
  ['33.9° S', '18.4e', -33.9, 18.4],
  ['N 21 25.35', 'W39°49\'34.3"', 21.4225, -39.8262],
  ['55,75 с. ш.', '37,62 в. д.', 55.75, 37.62],
  ['34 شمالًا', '6.8 غربًا', 34, -6.8],
  ['90', '-180', 90, -180],
  ['21.4225, 39.8262', '', 21.4225, 39.8262],
  ['(51.5074,-0.1278)', ' ', 51.5074, -0.1278],
  ['21,4225, 39,8262', '', 21.4225, 39.8262],
  ['21,4 39,8', '', 21.4, 39.8],
  ['21.4225 39.8262', '', 21.4225, 39.8262],
  ['21°25\'21.0"N 39°49\'34.3"E', '', 21.4225, 39.8262],
])('parsePosition(%j, %j) returns %d, %d', (latText, lngText, lat, lng) => {
  expect(parsePosition(latText, lngText)).toEqual({
    lat: expect.closeTo(lat, 4),
    lng: expect.closeTo(lng, 4),
  });
});

test.each([
  '',
  'north',
  '90.1',
  '1e1',
  '21.4.2',
  '21 60',
  '21.5 30',
  '21 -5',
  '-21 N',
  '21 E',
  'N 21 S',
  '21.4, 39.8',
  '1'.repeat(1e6),
])('latitude text %# is refused', latText => {
  expect(parsePosition(latText, '39')).toEqual({ lat: undefined, lng: 39 });
});

test('a pair that can be split in two ways is refused', () => {
  expect(parsePosition('21 25 39 49', '')).toEqual({});
});
