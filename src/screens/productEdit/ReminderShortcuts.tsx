import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { Chip, ChipGroup } from '@/components/base/Chip';
import { addMonthsToDate } from '@/lib/dates';
import type { CalendarDate } from '@/types/records';

/** The periods printed on the open-jar symbol. */
const MONTH_COUNTS = [3, 6, 12, 24];

interface ReminderShortcutsProps {
  openingDate: CalendarDate;
  reminderDate: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
}

export function ReminderShortcuts({
  openingDate,
  reminderDate,
  onSelect,
}: ReminderShortcutsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      <AppText variant="caption" color="textSecondary">
        {t('reminder.afterOpening')}
      </AppText>
      {MONTH_COUNTS.map((monthCount) => {
        const date = addMonthsToDate(openingDate, monthCount);
        return (
          <Chip
            key={monthCount}
            label={t('reminder.shortcut', { monthCount })}
            accessibilityLabel={t('reminder.shortcutLabel', { monthCount })}
            isSelected={date === reminderDate}
            onPress={() => onSelect(date)}
          />
        );
      })}
    </ChipGroup>
  );
}
