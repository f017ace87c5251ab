import { getFastingStatus } from '../../../../libs/core/calendar';
import { getDayTimes, PRAYERS } from '../../../../libs/core/prayer';
import {
  addDays,
  getDateInZone,
  getInstantInZone,
  MINUTE_MS,
} from '../../../../libs/core/time';

function listDateAlerts(location, date, isPaused) {
  const times = getDayTimes(location, date);
  const getInstant = clockTime =>
    getInstantInZone(date, clockTime, location.timezone);
  const alerts = [[`readingPlan:${date}`, getInstant('19:30')]];
  if (new Date(date).getUTCDay() === 5)
    alerts.push(
      [`kahf:${date}`, getInstant('09:00')],
      [`fridayHour:${date}`, times.asr],
    );
  for (const prayer of PRAYERS.filter(name => name !== 'sunrise'))
    alerts.push([`adhkar:${date}:${prayer}`, times[prayer] + 20 * MINUTE_MS]);
  if (isPaused(date)) return alerts;

  for (const prayer of PRAYERS)
    alerts.push(
      [`${prayer}:${date}`, times[prayer]],
      [`advance:${date}:${prayer}`, times[prayer] - 15 * MINUTE_MS],
    );
  const nightMs = times.fajr - getDayTimes(location, addDays(date, -1)).maghrib;
  alerts.push([`tahajjud:${date}`, times.fajr - nightMs / 3]);
  if (getFastingStatus(date, 0) !== 'forbidden')
    alerts.push([`suhoor:${date}`, times.fajr - 30 * MINUTE_MS]);
  const nextDate = addDays(date, 1);
  if (getFastingStatus(nextDate, 0) === 'recommended' && !isPaused(nextDate))
    alerts.push([`fastEve:${date}`, getInstant('20:00')]);
  return alerts;
}

/** Restates, without the planner, the `[id, instant]` pairs of `enableEveryAlert` in an interval. */
export function listExpectedAlerts(location, startTime, endTime, isPaused) {
  const firstDate = addDays(getDateInZone(startTime, location.timezone), -1);
  const lastDate = addDays(getDateInZone(endTime, location.timezone), 1);
  const alerts = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1))
    alerts.push(...listDateAlerts(location, date, isPaused));
  return alerts.filter(
    ([, instant]) => instant > startTime && instant <= endTime,
  );
}
