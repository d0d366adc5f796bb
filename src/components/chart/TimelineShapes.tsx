import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

export const TRACK_HEIGHT = 24;

const BAR_HEIGHT = 16;
const BAR_TOP = (TRACK_HEIGHT - BAR_HEIGHT) / 2;
const BAR_BOTTOM = BAR_TOP + BAR_HEIGHT;
const CENTER_Y = TRACK_HEIGHT / 2;
const HATCH_SPACING = 5;

interface SpanProps {
  startX: number;
  endX: number;
  color: string;
  testID?: string;
}

export function BarShape({ startX, endX, color, testID }: SpanProps): ReactElement {
  const width = endX - startX;
  return (
    <Rect
      testID={testID}
      x={startX}
      y={BAR_TOP}
      width={width}
      height={BAR_HEIGHT}
      rx={Math.min(width, BAR_HEIGHT) / 2}
      fill={color}
    />
  );
}

/** Draws 45-degree lines cut to the span. iOS ignores the transform of an SVG pattern. */
export function HatchShape({ startX, endX, color, testID }: SpanProps): ReactElement {
  let path = '';
  for (
    let bottomX = startX - BAR_HEIGHT + HATCH_SPACING;
    bottomX < endX;
    bottomX += HATCH_SPACING
  ) {
    const fromX = Math.max(bottomX, startX);
    const toX = Math.min(bottomX + BAR_HEIGHT, endX);
    path += `M${fromX} ${BAR_BOTTOM - (fromX - bottomX)}L${toX} ${BAR_BOTTOM - (toX - bottomX)}`;
  }
  return <Path testID={testID} d={path} stroke={color} strokeWidth={1.3} />;
}

export function MarkerShape({ x, isReaction }: { x: number; isReaction: boolean }): ReactElement {
  const { colors } = useTheme();
  return isReaction ? (
    <Path
      d={`M${x} ${CENTER_Y - 6}l6 6l-6 6l-6 -6z`}
      fill={colors.alert}
      stroke={colors.onAlert}
      strokeWidth={1.2}
    />
  ) : (
    <Circle cx={x} cy={CENTER_Y} r={4} fill={colors.onAlert} stroke={colors.inputBorder} />
  );
}
