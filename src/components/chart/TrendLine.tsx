import { Fragment, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, LinearGradient, Path, Stop, Svg, Text } from 'react-native-svg';

import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useTheme } from '@/theme';

const HEIGHT = 96;
const INSET = { top: 22, bottom: 22, side: 12 };
const MAX_POINT_COUNT = 10;
/** Keeps a small change from being drawn as a steep one. */
const MIN_SCORE_RANGE = 40;

interface Point {
  x: number;
  y: number;
  score: number;
}

function buildPoints(scores: number[], width: number): Point[] {
  const maxScore = Math.max(...scores);
  const scoreRange = Math.max(maxScore - Math.min(...scores), MIN_SCORE_RANGE);
  return scores.map((score, index) => ({
    score,
    x: INSET.side + (index / (scores.length - 1)) * (width - 2 * INSET.side),
    y: INSET.top + ((maxScore - score) / scoreRange) * (HEIGHT - INSET.top - INSET.bottom),
  }));
}

function buildCurvePath(points: Point[]): string {
  const commands = points.map(({ x, y }, index) => {
    if (index === 0) return `M${x} ${y}`;
    const previous = points[index - 1];
    const middleX = (previous.x + x) / 2;
    return `C${middleX} ${previous.y} ${middleX} ${y} ${x} ${y}`;
  });
  return commands.join('');
}

/** Draws the latest of `scores`, which holds two or more in chronological order. */
export function TrendLine({ scores }: { scores: number[] }): ReactElement {
  const { t } = useTranslation();
  const { colors, typography } = useTheme();
  const { width, handleLayout } = useLayoutWidth();
  const gradientId = useId();
  const latestScores = scores.slice(-MAX_POINT_COUNT);
  const points = buildPoints(latestScores, width);
  const curvePath = buildCurvePath(points);
  return (
    <View
      accessible
      role="img"
      aria-label={t('review.trendSummary', { scores: latestScores.join(t('common.separator')) })}
      onLayout={handleLayout}
      style={styles.chart}
    >
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.brandStart} stopOpacity={0.3} />
            <Stop offset={1} stopColor={colors.brandStart} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${curvePath}V${HEIGHT}H${INSET.side}Z`} fill={`url(#${gradientId})`} />
        <Path d={curvePath} fill="none" stroke={colors.brandStart} strokeWidth={2.5} />
        {points.map(({ x, y, score }, index) => (
          <Fragment key={index}>
            <Circle
              cx={x}
              cy={y}
              r={4.5}
              fill={colors.accent}
              stroke={colors.surface}
              strokeWidth={2}
            />
            <Text
              x={x}
              y={y - 10}
              textAnchor="middle"
              fontSize={12}
              fontFamily={typography.figure.fontFamily}
              fill={colors.textSecondary}
            >
              {score}
            </Text>
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
