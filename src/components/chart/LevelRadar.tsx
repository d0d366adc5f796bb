import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polygon, Svg } from 'react-native-svg';

import { AppText } from '@/components/base/AppText';
import { formatAverageLevel } from '@/lib/reviews';
import { ASPECT_COLORS, useTheme } from '@/theme';
import { ASPECTS, MAX_LEVEL, type Aspect, type Levels } from '@/types/records';

const CHART_SIZE = 256;
const CENTER = CHART_SIZE / 2;
const OUTER_RADIUS = 74;
/** Level 0 lies on a small ring, so that a calm record still has a shape. */
const INNER_RADIUS = 14;
const LABEL_RADIUS = 110;
const LABEL_SIZE = { width: 72, height: 36 };
const GRID_LEVELS = [3, 2, 1, 0];

function getPoint(aspect: Aspect, radius: number): { x: number; y: number } {
  const angle = (2 * Math.PI * ASPECTS.indexOf(aspect)) / ASPECTS.length;
  return { x: CENTER + radius * Math.sin(angle), y: CENTER - radius * Math.cos(angle) };
}

function getRadius(level: number): number {
  return INNER_RADIUS + (level / MAX_LEVEL) * (OUTER_RADIUS - INNER_RADIUS);
}

function buildPolygonPoints(getLevel: (aspect: Aspect) => number): string {
  return ASPECTS.map((aspect) => getPoint(aspect, getRadius(getLevel(aspect))))
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}

export function LevelRadar({ levels }: { levels: Levels }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const summary = ASPECTS.map(
    (aspect) => `${t(`aspect.${aspect}`)} ${formatAverageLevel(levels[aspect])}`,
  ).join(t('common.separator'));
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Svg width={CHART_SIZE} height={CHART_SIZE}>
        {GRID_LEVELS.map((level) => (
          <Polygon
            key={level}
            points={buildPolygonPoints(() => level)}
            fill={colors.background}
            stroke={colors.divider}
          />
        ))}
        {ASPECTS.map((aspect) => {
          const { x, y } = getPoint(aspect, OUTER_RADIUS);
          return (
            <Line key={aspect} x1={CENTER} y1={CENTER} x2={x} y2={y} stroke={colors.divider} />
          );
        })}
        <Polygon
          points={buildPolygonPoints((aspect) => levels[aspect])}
          fill={colors.brandStart}
          fillOpacity={0.35}
          stroke={colors.brandStart}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {ASPECTS.map((aspect) => {
          const { x, y } = getPoint(aspect, getRadius(levels[aspect]));
          return (
            <Circle
              key={aspect}
              cx={x}
              cy={y}
              r={5}
              fill={ASPECT_COLORS[aspect]}
              stroke={colors.surface}
              strokeWidth={2}
            />
          );
        })}
      </Svg>
      {ASPECTS.map((aspect) => {
        const { x, y } = getPoint(aspect, LABEL_RADIUS);
        return (
          <View
            key={aspect}
            style={[
              styles.label,
              { left: x - LABEL_SIZE.width / 2, top: y - LABEL_SIZE.height / 2 },
            ]}
          >
            <AppText variant="small" color="textSecondary" allowFontScaling={false}>
              {t(`aspect.${aspect}`)}
            </AppText>
            <AppText variant="figureSmall" allowFontScaling={false}>
              {formatAverageLevel(levels[aspect])}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: CHART_SIZE, height: CHART_SIZE, alignSelf: 'center' },
  label: { position: 'absolute', alignItems: 'center', width: LABEL_SIZE.width },
});
