import type { TFunction } from 'i18next';

import type { UseChange } from '@/lib/calendar';

/** "Started 9 days earlier" */
export function describeChange({ kind, elapsedDayCount }: UseChange, t: TFunction): string {
  const when =
    elapsedDayCount === 0
      ? t('calendar.sameDay')
      : t('calendar.daysEarlier', { count: elapsedDayCount });
  return t(`calendar.change.${kind}`, { when });
}
