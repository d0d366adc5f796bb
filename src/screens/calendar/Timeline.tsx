import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Card } from '@/components/base/Card';
import { LIST_PROPS } from '@/components/base/ScrollPage';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useToday } from '@/hooks/useStores';
import type { TimelineRow } from '@/lib/calendar';
import { countMonthDays, getDayOfMonth, toCalendarMonth } from '@/lib/dates';
import { createThemedStyles, RADIUS, SIZE, SPACING } from '@/theme';
import type { CalendarDate } from '@/types/records';

import { DayAxis } from './DayAxis';
import { TimelineLegend } from './TimelineLegend';
import { TimelineProductRow } from './TimelineProductRow';

interface TimelineProps {
  rows: TimelineRow[];
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

export function Timeline({ rows, selectedDate, onSelectDate }: TimelineProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { width, handleLayout } = useLayoutWidth();
  const month = toCalendarMonth(selectedDate);
  const scale = useMemo(() => {
    const dayCount = countMonthDays(month);
    const currentDay = toCalendarMonth(today) === month ? getDayOfMonth(today) : null;
    return { dayCount, dayWidth: width / dayCount, currentDay };
  }, [month, today, width]);
  const selectionLeft = SPACING.lg + (getDayOfMonth(selectedDate) - 1) * scale.dayWidth;

  return (
    <Card style={styles.card}>
      {selectedDate !== today && (
        <View style={[styles.selection, { left: selectionLeft, width: scale.dayWidth }]} />
      )}
      <View testID="day-axis" onLayout={handleLayout} style={styles.axis}>
        <DayAxis scale={scale} selectedDate={selectedDate} onSelectDate={onSelectDate} />
      </View>
      <FlatList
        {...LIST_PROPS}
        key={month}
        data={rows}
        keyExtractor={(row) => row.record.product.id}
        renderItem={({ item }) => <TimelineProductRow row={item} scale={scale} />}
        style={styles.list}
      />
      <TimelineLegend />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexShrink: 1, gap: 0, margin: SPACING.lg, marginBottom: SPACING.md, padding: 0 },
  axis: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs },
  list: { flexGrow: 0 },
  selection: {
    position: 'absolute',
    top: SIZE.touchTarget,
    bottom: SIZE.touchTarget,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
