import { useState } from 'react';
import {
  getCalendarMonth,
  type CalendarMonth,
  type CalendarSystem,
} from '../../../libs/core/calendar';
import type { IsoDate } from '../../../libs/core/time';
import { useSettings } from '../../../libs/redux/hooks';
import { useToday } from '../../hooks';

const MID_MONTH_INDEX = 14;

export interface MonthView {
  month: CalendarMonth;
  today: IsoDate;
  adjustmentDays: number;
  isCurrentMonth: boolean;
  /** Shows the month that contains `date`; with no date, the view follows today. */
  showMonth: (date?: IsoDate) => void;
}

export function useMonthView(system: CalendarSystem): MonthView {
  const today = useToday();
  const { adjustmentDays } = useSettings('calendarSettings');
  const [anchorDate = today, setAnchorDate] = useState<IsoDate>();
  const month = getCalendarMonth(anchorDate, system, adjustmentDays);

  function showMonth(date = today): void {
    const { dates } = getCalendarMonth(date, system, adjustmentDays);
    // A date in mid-month stays in that month when the adjustment changes.
    setAnchorDate(dates.includes(today) ? undefined : dates[MID_MONTH_INDEX]);
  }

  return {
    month,
    today,
    adjustmentDays,
    isCurrentMonth: month.dates.includes(today),
    showMonth,
  };
}
