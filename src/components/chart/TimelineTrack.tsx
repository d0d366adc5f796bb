import type { ReactElement } from 'react';
import { Rect, Svg } from 'react-native-svg';

import { MIN_OPEN_STOP_DAYS, type TimelineRow } from '@/lib/calendar';
import { CATEGORY_PALETTES, useTheme } from '@/theme';

import { BarShape, HatchShape, MarkerShape, TRACK_HEIGHT } from './TimelineShapes';

export interface TimelineScale {
  dayCount: number;
  dayWidth: number;
  /** Today's day of the month, or null when another month is shown. */
  currentDay: number | null;
}

interface TimelineTrackProps {
  row: TimelineRow;
  scale: TimelineScale;
}

export function TimelineTrack({ row, scale }: TimelineTrackProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { dayCount, dayWidth, currentDay } = scale;
  const palette = CATEGORY_PALETTES[row.record.product.category];
  return (
    // The extra width holds the hatching of a stop made on the last day of the month.
    <Svg
      width={(dayCount + MIN_OPEN_STOP_DAYS) * dayWidth}
      height={TRACK_HEIGHT}
      pointerEvents="none"
    >
      <BarShape startX={0} endX={dayCount * dayWidth} color={colors.background} />
      {row.segments.map(({ status, startOffset, endOffset }, index) => {
        const span = { startX: startOffset * dayWidth, endX: endOffset * dayWidth };
        return status === 'in_use' ? (
          <BarShape key={index} testID="use-bar" {...span} color={palette.body} />
        ) : (
          <HatchShape
            key={index}
            testID="stop-hatch"
            {...span}
            color={isDark ? palette.body : palette.cap}
          />
        );
      })}
      {currentDay !== null && (
        <Rect
          testID="today-line"
          x={currentDay * dayWidth}
          width={2}
          height={TRACK_HEIGHT}
          rx={1}
          fill={colors.accent}
        />
      )}
      {row.markers.map(({ day, isReaction }) => (
        <MarkerShape key={day} x={(day - 0.5) * dayWidth} isReaction={isReaction} />
      ))}
    </Svg>
  );
}
