import { getWeekday, WEEKDAY, type IsoDate } from '../time';
import { convertToHijri, HIJRI_MONTH } from './hijri';

export type FastingStatus = 'forbidden' | 'obligatory' | 'recommended' | 'none';

interface FastRule {
  status: Exclude<FastingStatus, 'none'>;
  /** A Hijri month; every month if absent. */
  month?: number;
  /** An inclusive range of Hijri days; every day if absent. */
  days?: readonly [number, number];
  weekday?: number;
}

const { muharram, ramadan, shawwal, dhuAlHijjah } = HIJRI_MONTH;

/** In order of precedence: the first rule that matches a date gives its status. */
const FAST_RULES = {
  eidAlFitr: { status: 'forbidden', month: shawwal, days: [1, 1] },
  eidAlAdha: { status: 'forbidden', month: dhuAlHijjah, days: [10, 10] },
  tashriq: { status: 'forbidden', month: dhuAlHijjah, days: [11, 13] },
  ramadan: { status: 'obligatory', month: ramadan },
  arafah: { status: 'recommended', month: dhuAlHijjah, days: [9, 9] },
  ashura: { status: 'recommended', month: muharram, days: [10, 10] },
  tasua: { status: 'recommended', month: muharram, days: [9, 9] },
  shawwal: { status: 'recommended', month: shawwal, days: [2, 7] },
  whiteDays: { status: 'recommended', days: [13, 15] },
  monday: { status: 'recommended', weekday: WEEKDAY.monday },
  thursday: { status: 'recommended', weekday: WEEKDAY.thursday },
} as const satisfies Record<string, FastRule>;

export type FastReason = keyof typeof FAST_RULES;

const FAST_REASONS = Object.keys(FAST_RULES) as FastReason[];

/** Returns the reasons for the fasting status of `date`, the most significant first. */
export function getFastReasons(
  date: IsoDate,
  adjustmentDays = 0,
): FastReason[] {
  const { month, day } = convertToHijri(date, adjustmentDays);
  const weekday = getWeekday(date);
  const reasons = FAST_REASONS.filter(reason => {
    const rule: FastRule = FAST_RULES[reason];
    return (
      (rule.month ?? month) === month &&
      (rule.weekday ?? weekday) === weekday &&
      (!rule.days || (rule.days[0] <= day && day <= rule.days[1]))
    );
  });
  const status = getReasonStatus(reasons[0]);
  return reasons.filter(reason => getReasonStatus(reason) === status);
}

export function getReasonStatus(reason: FastReason | undefined): FastingStatus {
  return reason ? FAST_RULES[reason].status : 'none';
}

export function getFastingStatus(
  date: IsoDate,
  adjustmentDays = 0,
): FastingStatus {
  return getReasonStatus(getFastReasons(date, adjustmentDays)[0]);
}

/** Returns the dates of each reason, with the reasons in order of their first date. */
export function groupDatesByFastReason(
  dates: readonly IsoDate[],
  adjustmentDays: number,
): Map<FastReason, IsoDate[]> {
  const datesByReason = new Map<FastReason, IsoDate[]>();
  for (const date of dates) {
    for (const reason of getFastReasons(date, adjustmentDays)) {
      datesByReason.set(reason, [...(datesByReason.get(reason) ?? []), date]);
    }
  }
  return datesByReason;
}
