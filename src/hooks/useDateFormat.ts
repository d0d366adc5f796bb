import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import { useTranslation } from 'react-i18next';

import { getDateInMonth, toCalendarDate, toLocalInstant, type CalendarMonth } from '@/lib/dates';
import type { CalendarDate, Timestamp } from '@/types/records';

import { useToday } from './useStores';

type DateStyle = 'short' | 'medium' | 'long' | 'weekday' | 'weekdayShort';
type MonthStyle = 'month' | 'year' | 'monthYear' | 'shortMonthYear';

interface DateFormat {
  /** Without a `style`, the year is shown only when it is not the current one. */
  formatDate: (date: CalendarDate, style?: DateStyle) => string;
  formatMonth: (month: CalendarMonth, style?: MonthStyle) => string;
  formatTimestamp: (timestamp: Timestamp) => string;
}

export function useDateFormat(): DateFormat {
  const { t, i18n } = useTranslation();
  const currentYear = useToday().slice(0, 4);
  const locale = i18n.language === 'ja' ? ja : enGB;

  function applyStyle(date: CalendarDate, style: DateStyle | MonthStyle): string {
    return format(toLocalInstant(date), t(`date.pattern.${style}`), { locale });
  }

  return {
    formatDate: (date, style) =>
      applyStyle(date, style ?? (date.startsWith(currentYear) ? 'short' : 'medium')),
    formatMonth: (month, style = 'monthYear') => applyStyle(getDateInMonth(month, 1), style),
    formatTimestamp: (timestamp) => applyStyle(toCalendarDate(new Date(timestamp)), 'medium'),
  };
}
