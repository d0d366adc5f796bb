import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/base/Chip';
import { MonthPicker } from '@/components/base/date/MonthPicker';
import { TabHeader, TabTitle } from '@/components/base/Header';
import { Icon } from '@/components/base/Icon';
import { IconButton } from '@/components/base/IconButton';
import { Row } from '@/components/base/Layout';
import { SheetHeader, useSheet } from '@/components/base/overlay/Sheet';
import { Touchable } from '@/components/base/Touchable';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useToday } from '@/hooks/useStores';
import type { TimelineRow } from '@/lib/calendar';
import { shiftMonth, toCalendarMonth, type CalendarMonth } from '@/lib/dates';
import { SPACING } from '@/theme';

interface CalendarHeaderProps {
  month: CalendarMonth;
  rows: TimelineRow[];
  onSelectMonth: (month: CalendarMonth) => void;
}

export function CalendarHeader({ month, rows, onSelectMonth }: CalendarHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormat();
  const showSheet = useSheet();
  const isCompact = useIsCompact();
  const currentMonth = toCalendarMonth(useToday());

  async function chooseMonth(): Promise<void> {
    const selectedMonth = await showSheet<CalendarMonth>((close) => (
      <>
        <SheetHeader title={t('date.chooseMonth')} />
        <MonthPicker selectedMonth={month} onSelect={close} />
      </>
    ));
    if (selectedMonth) onSelectMonth(selectedMonth);
  }

  return (
    <TabHeader
      title={
        <Touchable
          aria-label={formatMonth(month)}
          accessibilityHint={t('date.chooseMonth')}
          hitSlop={SPACING.sm}
          onPress={chooseMonth}
        >
          <Row gap="xs">
            <TabTitle>{formatMonth(month, isCompact ? 'shortMonthYear' : 'monthYear')}</TabTitle>
            <Icon name="chevron-down" size={18} color="accent" />
          </Row>
        </Touchable>
      }
      subtitle={t('calendar.usedCount', {
        count: rows.filter((row) => row.useDayCount > 0).length,
      })}
      actions={
        <>
          <IconButton
            variant="muted"
            icon="chevron-back"
            label={t('date.previousMonth')}
            onPress={() => onSelectMonth(shiftMonth(month, -1))}
          />
          <IconButton
            variant="muted"
            icon="chevron-forward"
            label={t('date.nextMonth')}
            onPress={() => onSelectMonth(shiftMonth(month, 1))}
          />
        </>
      }
    >
      {month !== currentMonth && (
        <ChipGroup>
          <Chip
            tone="accent"
            icon="today-outline"
            label={t('calendar.backToToday')}
            onPress={() => onSelectMonth(currentMonth)}
          />
        </ChipGroup>
      )}
    </TabHeader>
  );
}
