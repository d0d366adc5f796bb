import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { ScrollPage } from '@/components/base/ScrollPage';
import { CollectionButton } from '@/components/domain/CollectionButton';
import { IconArtwork, StateLayout } from '@/components/state/StateLayout';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useStores';
import { shiftMonth, toCalendarMonth, type CalendarMonth } from '@/lib/dates';

export function EmptyCalendar(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollPage>
      <StateLayout
        artwork={<IconArtwork icon="calendar" />}
        title={t('calendar.emptyTitle')}
        message={t('calendar.emptyMessage')}
      >
        <CollectionButton />
      </StateLayout>
    </ScrollPage>
  );
}

interface EmptyMonthProps {
  month: CalendarMonth;
  onSelectMonth: (month: CalendarMonth) => void;
}

export function EmptyMonth({ month, onSelectMonth }: EmptyMonthProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormat();
  const currentMonth = toCalendarMonth(useToday());
  const suggestedMonth = month === currentMonth ? shiftMonth(month, -1) : currentMonth;
  return (
    <ScrollPage>
      <StateLayout
        artwork={<IconArtwork icon="moon" />}
        title={t('calendar.emptyMonthTitle')}
        message={t('calendar.emptyMonthMessage', { month: formatMonth(month) })}
      >
        <Button
          variant="secondary"
          label={t('calendar.showMonth', { month: formatMonth(suggestedMonth) })}
          onPress={() => onSelectMonth(suggestedMonth)}
        />
      </StateLayout>
    </ScrollPage>
  );
}
