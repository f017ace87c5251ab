import { CalculationMethod, Coordinates, PrayerTimes } from 'adhan';
import { splitDate, type IsoDate } from '../time';
import type { DayTimes, PrayerLocation, PrayerSettings } from './settings';

export function calculateDayTimes(
  location: PrayerLocation,
  date: IsoDate,
  settings: PrayerSettings,
): DayTimes {
  const { year, month, day } = splitDate(date);
  const parameters =
    settings.method === 'Turkey'
      ? CalculationMethod.Turkey()
      : CalculationMethod.MuslimWorldLeague();
  parameters.madhab = settings.asrSchool === 'hanafi' ? 'hanafi' : 'shafi';
  const times = new PrayerTimes(
    new Coordinates(location.lat, location.lng),
    new Date(year, month - 1, day, 12),
    parameters,
  );
  return {
    fajr: +times.fajr,
    sunrise: +times.sunrise,
    dhuhr: +times.dhuhr,
    asr: +times.asr,
    maghrib: +times.maghrib,
    isha: +times.isha,
  };
}
