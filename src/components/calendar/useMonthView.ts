import { useMemo, useState } from 'react';
import {
  getCalendarMonth,
  type CalendarMonth,
  type CalendarSystem,
} from '../../../libs/core/calendar';
import type { IsoDate } from '../../../libs/core/time';
import { useSettings } from '../../../libs/redux/hooks';
import { useToday } from '../../hooks';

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
  const [anchorDate = today, showMonth] = useState<IsoDate>();
  return useMemo(() => {
    const month = getCalendarMonth(anchorDate, system, adjustmentDays);
    return {
      month,
      today,
      adjustmentDays,
      isCurrentMonth: month.dates.includes(today),
      showMonth,
    };
  }, [anchorDate, system, adjustmentDays, today]);
}
