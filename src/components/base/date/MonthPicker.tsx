import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useStores';
import { shiftMonth, toCalendarMonth, type CalendarMonth } from '@/lib/dates';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { GridCell } from './GridCell';

const MONTHS_PER_YEAR = 12;

interface MonthPickerProps {
  selectedMonth: CalendarMonth;
  onSelect: (month: CalendarMonth) => void;
}

export function MonthPicker({ selectedMonth, onSelect }: MonthPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormat();
  const currentMonth = toCalendarMonth(useToday());
  const [january, setJanuary] = useState(`${selectedMonth.slice(0, 4)}-01`);
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => shiftMonth(january, index));
  return (
    <Column gap="md" style={styles.picker}>
      <Row justify="space-between">
        <IconButton
          variant="muted"
          icon="chevron-back"
          label={t('date.previousYear')}
          onPress={() => setJanuary(shiftMonth(january, -MONTHS_PER_YEAR))}
        />
        <AppText variant="heading">{formatMonth(january, 'year')}</AppText>
        <IconButton
          variant="muted"
          icon="chevron-forward"
          label={t('date.nextYear')}
          onPress={() => setJanuary(shiftMonth(january, MONTHS_PER_YEAR))}
        />
      </Row>
      <Row wrap style={styles.grid}>
        {months.map((month) => (
          <GridCell
            key={month}
            label={formatMonth(month, 'month')}
            accessibilityLabel={formatMonth(month)}
            columnCount={3}
            isSelected={month === selectedMonth}
            isCurrent={month === currentMonth}
            onPress={() => onSelect(month)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1 },
  grid: { flexGrow: 1, alignContent: 'space-around' },
});
