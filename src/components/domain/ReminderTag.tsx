import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/base/Tag';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useStores';
import { getDueStatus } from '@/lib/reminders';
import type { CalendarDate } from '@/types/records';

export function ReminderTag({ reminderDate }: { reminderDate: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const dueStatus = getDueStatus(reminderDate, useToday());
  switch (dueStatus.kind) {
    case 'overdue':
      return (
        <Tag
          tone="alert"
          icon="alarm"
          label={t('reminder.overdue', { count: dueStatus.dayCount })}
        />
      );
    case 'dueToday':
      return <Tag tone="warning" icon="alarm" label={t('reminder.dueToday')} />;
    case 'upcoming':
      return (
        <Tag
          tone="neutral"
          icon="alarm-outline"
          label={t('reminder.upcoming', { date: formatDate(reminderDate) })}
        />
      );
  }
}
