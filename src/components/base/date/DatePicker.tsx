import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useStores';
import { buildMonthGrid, getDayOfMonth, shiftMonth, toCalendarMonth } from '@/lib/dates';
import { FIXED_SHAPE_FONT_SCALE, SIZE, SPACING } from '@/theme';
import type { CalendarDate } from '@/types/records';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';
import { getCellWidth, GridCell } from './GridCell';
import { MonthPicker } from './MonthPicker';

const COLUMN_COUNT = 7;

interface DatePickerProps {
  selectedDate: CalendarDate | null;
  allowsFuture?: boolean;
  onSelect: (date: CalendarDate) => void;
}

export function DatePicker({
  selectedDate,
  allowsFuture,
  onSelect,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useDateFormat();
  const today = useToday();
  const [month, setMonth] = useState(toCalendarMonth(selectedDate ?? today));
  const [isPickingMonth, setIsPickingMonth] = useState(false);

  if (isPickingMonth) {
    return (
      <View style={styles.picker}>
        <MonthPicker
          selectedMonth={month}
          onSelect={(selectedMonth) => {
            setMonth(selectedMonth);
            setIsPickingMonth(false);
          }}
        />
      </View>
    );
  }

  const weeks = buildMonthGrid(month);
  // The second week of a month is always complete.
  const weekdayNames = weeks[1].map((date) => date && formatDate(date, 'weekday'));
  return (
    <Column gap="sm" style={styles.picker}>
      <Row justify="space-between">
        <IconButton
          variant="muted"
          icon="chevron-back"
          label={t('date.previousMonth')}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Touchable
          accessibilityHint={t('date.chooseMonth')}
          onPress={() => setIsPickingMonth(true)}
          style={styles.monthButton}
        >
          <AppText variant="heading">{formatMonth(month)}</AppText>
          <Icon name="chevron-down" size={16} color="accent" />
        </Touchable>
        <IconButton
          variant="muted"
          icon="chevron-forward"
          label={t('date.nextMonth')}
          disabled={!allowsFuture && month >= toCalendarMonth(today)}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </Row>
      <Row aria-hidden>
        {weekdayNames.map((name) => (
          <AppText
            key={name}
            variant="small"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
            style={styles.column}
          >
            {name}
          </AppText>
        ))}
      </Row>
      <Row wrap>
        {weeks
          .flat()
          .map((date, index) =>
            date === null ? (
              <View key={index} style={styles.column} />
            ) : (
              <GridCell
                key={date}
                label={String(getDayOfMonth(date))}
                accessibilityLabel={formatDate(date, 'long')}
                columnCount={COLUMN_COUNT}
                isSelected={date === selectedDate}
                isCurrent={date === today}
                disabled={!allowsFuture && date > today}
                onPress={() => onSelect(date)}
              />
            ),
          )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  monthButton: {
    minHeight: SIZE.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  column: { width: getCellWidth(COLUMN_COUNT) },
  // The height of a six-week month, so that the sheet and its arrows never move.
  picker: { minHeight: 344 },
});
