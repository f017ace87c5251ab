import { calculateDeclination, calculateQiblaBearing } from '.';
import { readReferenceJson } from '../../../dev/testing/reference';

test.each(readReferenceJson('qibla.json').cities)(
  'the bearing and declination of $name are within 0.05°',
  city => {
    expect(calculateQiblaBearing(city)).toBeCloseTo(city.bearing, 1);
    expect(calculateDeclination(city, '2027-07-02')).toBeCloseTo(
      city.declination,
      1,
    );
  },
);
