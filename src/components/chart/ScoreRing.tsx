import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { AppText } from '@/components/base/AppText';
import { calculateScore, getScoreBand, MAX_SCORE, type ScoreBand } from '@/lib/reviews';
import { useTheme, type ColorName } from '@/theme';
import type { Levels } from '@/types/records';

const STROKE_WIDTH = 5;

const BAND_COLORS: Record<ScoreBand, ColorName> = {
  high: 'scoreHigh',
  medium: 'scoreMedium',
  low: 'scoreLow',
};

interface ScoreRingProps {
  /** Null for a product without reviews. */
  levels: Levels | null;
  size?: number;
}

export function ScoreRing({ levels, size = 52 }: ScoreRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const score = levels && calculateScore(levels);
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - STROKE_WIDTH / 2,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('review.noScore') : t('review.score', { score })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circle} stroke={colors.surfaceMuted} />
        {levels && score !== null && (
          <Circle
            {...circle}
            stroke={colors[BAND_COLORS[getScoreBand(levels)]]}
            strokeDasharray={[(circumference * score) / MAX_SCORE, circumference]}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <AppText
        variant="figure"
        color={levels ? 'textPrimary' : 'textSecondary'}
        allowFontScaling={false}
        style={{ fontSize: size / 3 }}
      >
        {score ?? '—'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
