import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Screen } from '@/components/base/Screen';
import { useRecordsWhileFocused } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useStores';
import { buildTimeline } from '@/lib/calendar';
import { getDateInMonth, shiftMonth, toCalendarMonth, type CalendarMonth } from '@/lib/dates';
import { findFirstUseDate } from '@/lib/periods';
import type { CalendarDate } from '@/types/records';

import { EmptyCalendar, EmptyMonth } from './CalendarEmptyStates';
import { CalendarHeader } from './CalendarHeader';
import { DayCard } from './DayCard';
import { Timeline } from './Timeline';

const SWIPE_ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;

export function CalendarScreen(): ReactElement {
  const today = useToday();
  const records = useRecordsWhileFocused();
  // Null follows today, also when midnight passes.
  const [pinnedDate, setPinnedDate] = useState<CalendarDate | null>(null);
  const selectedDate = pinnedDate ?? today;
  const month = toCalendarMonth(selectedDate);
  const rows = useMemo(() => buildTimeline(records, month, today), [records, month, today]);

  function selectMonth(nextMonth: CalendarMonth): void {
    setPinnedDate(nextMonth === toCalendarMonth(today) ? null : getDateInMonth(nextMonth, 1));
  }

  const swipeGesture = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
        selectMonth(shiftMonth(month, -Math.sign(translationX)));
    });

  function renderContent(): ReactElement {
    if (rows.length > 0)
      return <Timeline rows={rows} selectedDate={selectedDate} onSelectDate={setPinnedDate} />;
    const hasAnyUse = records.some(({ periods }) => findFirstUseDate(periods) !== null);
    return hasAnyUse ? <EmptyMonth month={month} onSelectMonth={selectMonth} /> : <EmptyCalendar />;
  }

  return (
    <Screen header={<CalendarHeader month={month} rows={rows} onSelectMonth={selectMonth} />}>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.page}>
          {renderContent()}
          {rows.length > 0 && (
            <DayCard records={records} date={selectedDate} onSelectDate={setPinnedDate} />
          )}
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
