import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Gradient } from '@/components/base/Gradient';
import { Row } from '@/components/base/Layout';
import type { TimelineScale } from '@/components/chart/TimelineTrack';
import { getDateInMonth, getDayOfMonth, toCalendarMonth } from '@/lib/dates';
import { createThemedStyles, RADIUS, SIZE } from '@/theme';
import type { CalendarDate } from '@/types/records';

const MARKER_SIZE = 26;
const TICK_DAYS = [1, 5, 10, 15, 20, 25];

interface DayAxisProps {
  scale: TimelineScale;
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

export function DayAxis({ scale, selectedDate, onSelectDate }: DayAxisProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { dayCount, dayWidth, currentDay } = scale;
  const selectedDay = getDayOfMonth(selectedDate);
  const days = Array.from({ length: dayCount }, (_, index) => index + 1);

  function isCoveredBy(day: number, markerDay: number | null): boolean {
    return markerDay !== null && Math.abs(day - markerDay) * dayWidth < MARKER_SIZE;
  }

  function getPosition(day: number): { left: number } {
    return { left: (day - 0.5) * dayWidth - MARKER_SIZE / 2 };
  }

  const tickDays = [...TICK_DAYS, dayCount].filter(
    (day) => !isCoveredBy(day, selectedDay) && !isCoveredBy(day, currentDay),
  );
  return (
    <Row>
      <View aria-hidden style={styles.labels}>
        {tickDays.map((day) => (
          <View key={day} style={[styles.marker, getPosition(day)]}>
            <AppText variant="small" color="textSecondary" allowFontScaling={false}>
              {day}
            </AppText>
          </View>
        ))}
        {currentDay !== null && (
          <Gradient variant="brand" style={[styles.marker, getPosition(currentDay)]}>
            <AppText variant="smallStrong" color="onBrand" allowFontScaling={false}>
              {currentDay}
            </AppText>
          </Gradient>
        )}
        {selectedDay !== currentDay && (
          <View style={[styles.marker, styles.selectedMarker, getPosition(selectedDay)]}>
            <AppText variant="smallStrong" color="accent" allowFontScaling={false}>
              {selectedDay}
            </AppText>
          </View>
        )}
      </View>
      {days.map((day) => (
        <Pressable
          key={day}
          role="radio"
          aria-label={t('calendar.day', { day })}
          aria-checked={day === selectedDay}
          onPress={() => onSelectDate(getDateInMonth(toCalendarMonth(selectedDate), day))}
          style={styles.day}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  labels: { position: 'absolute', inset: 0, justifyContent: 'center' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selectedMarker: { borderWidth: 1.5, borderColor: colors.accent, backgroundColor: colors.surface },
  day: { flex: 1, height: SIZE.touchTarget },
}));
