import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, TONES, useTheme, type Tone } from '@/theme';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone | 'brand';
}

export function IconTile({ icon, tone = 'accent' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  if (tone === 'brand') {
    return (
      <Gradient variant="brand" style={styles.tile}>
        <Icon name={icon} size={22} color="onBrand" />
      </Gradient>
    );
  }
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon name={icon} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
});
