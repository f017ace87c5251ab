import {
  calculateDeclination,
  calculateKaabaDistanceKm,
  calculateQiblaBearing,
  getQiblaGuidance,
  isTooNearKaaba,
} from '.';

const CAPE_TOWN = { lat: -33.9249, lng: 18.4241 };

test('the Qibla in Cape Town is 23.4° from true north and 50.3° from magnetic north', () => {
  const bearing = calculateQiblaBearing(CAPE_TOWN);
  expect(bearing).toBeCloseTo(23.4, 1);
  expect(bearing - calculateDeclination(CAPE_TOWN, '2027-07-02')).toBeCloseTo(
    50.3,
    1,
  );
});

test.each([
  [{ lat: 21.4225, lng: 39.8262 }, 0],
  [{ lat: 51.5074, lng: -0.1278 }, 4794],
  [{ lat: -21.4225, lng: -140.1738 }, 20015],
])('%j is %i km from the Kaaba', (position, expected) => {
  expect(calculateKaabaDistanceKm(position)).toBeCloseTo(expected, 0);
});

test('central Makkah is too near the Kaaba for a bearing, and Jeddah is not', () => {
  expect(isTooNearKaaba({ lat: 21.41, lng: 39.85 })).toBe(true);
  expect(isTooNearKaaba({ lat: 21.49, lng: 39.19 })).toBe(false);
});

test.each([
  ['right', { reading: { heading: 350 } }],
  ['left', { reading: { heading: 10 } }],
  ['aligned', { reading: { heading: 359 } }],
  ['aligned', { reading: { heading: -1, accuracy: 15 } }],
  ['left', { reading: { heading: 6 } }],
  ['aligned', { reading: { heading: 6 }, wasAligned: true }],
  ['calibrate', { reading: { heading: 1, accuracy: 40 }, wasAligned: true }],
  ['calibrate', { reading: { heading: 1, accuracy: -1 } }],
  [
    'calibrate',
    {
      reading: { heading: 1 },
      recentHeadings: [355, 8, 354, 7, 352, 9, 353, 1],
    },
  ],
  [
    'aligned',
    { reading: { heading: 1 }, recentHeadings: [270, 300, 340, 20, 350, 5, 1] },
  ],
  [
    'aligned',
    {
      reading: { heading: 1 },
      recentHeadings: [359, 1, 359, 1, 359, 1, 359, 1],
    },
  ],
])('the guidance towards 1° is %s for %j', (expected, input) => {
  expect(
    getQiblaGuidance({
      magneticBearing: 1,
      recentHeadings: [],
      wasAligned: false,
      ...input,
    }),
  ).toBe(expected);
});
