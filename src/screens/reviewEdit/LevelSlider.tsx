import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Column, Row } from '@/components/base/Layout';
import { useReviewText } from '@/hooks/useReviewText';
import { playStepHaptic } from '@/services/haptics';
import { ASPECT_COLORS, createThemedStyles, RADIUS, SIZE } from '@/theme';
import { MAX_LEVEL, type Aspect } from '@/types/records';

const THUMB_SIZE = 24;
const TICK_LEVELS = [1, 2, 3];
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function toPercent(level: number): `${number}%` {
  return `${(level / MAX_LEVEL) * 100}%`;
}

interface LevelSliderProps {
  aspect: Aspect;
  level: number;
  onChange: (level: number) => void;
}

export function LevelSlider({ aspect, level, onChange }: LevelSliderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const levelText = useReviewText().describeLevel(level);
  const label = aspect === 'oiliness' ? t('review.oilinessLabel') : t(`aspect.${aspect}`);
  const color = ASPECT_COLORS[aspect];

  function changeLevel(nextLevel: number): void {
    if (nextLevel === level || nextLevel < 0 || nextLevel > MAX_LEVEL) return;
    playStepHaptic();
    onChange(nextLevel);
  }

  return (
    // The wrapper speaks the value, because worded increments on the Slider crash TalkBack.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={MAX_LEVEL}
      aria-valuenow={level}
      aria-valuetext={levelText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        changeLevel(level + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
    >
      <Row gap="sm">
        <View style={[styles.dot, { backgroundColor: color }]} />
        <Column fill>
          <AppText variant="bodyStrong">{label}</AppText>
        </Column>
        <AppText
          variant={level > 0 ? 'captionStrong' : 'caption'}
          color={level > 0 ? 'textPrimary' : 'textSecondary'}
        >
          {levelText}
        </AppText>
      </Row>
      <View aria-hidden style={styles.control}>
        <View style={styles.track}>
          {TICK_LEVELS.map((tickLevel) => (
            <View key={tickLevel} style={[styles.tick, { left: toPercent(tickLevel) }]} />
          ))}
          <View style={[styles.fill, { width: toPercent(level), backgroundColor: color }]} />
          <View style={[styles.thumb, { left: toPercent(level), borderColor: color }]} />
        </View>
        <Slider
          tapToSeek
          step={1}
          minimumValue={0}
          maximumValue={MAX_LEVEL}
          value={level}
          onValueChange={changeLevel}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  control: { height: SIZE.touchTarget, justifyContent: 'center' },
  track: {
    height: 8,
    justifyContent: 'center',
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  tick: {
    position: 'absolute',
    width: 4,
    height: 4,
    marginLeft: -6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inputBorder,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  // The native slider handles the touches over the drawn track. iOS ignores views below 0.01.
  slider: {
    position: 'absolute',
    // Stretches Android's SeekBar to the full height.
    flexDirection: 'row',
    width: '100%',
    height: SIZE.touchTarget,
    opacity: 0.02,
  },
}));
