import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, TONES, useTheme, type Tone } from '@/theme';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone | 'brand';
  isSmall?: boolean;
}

export function IconTile({ icon, tone = 'accent', isSmall }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const style = [styles.tile, isSmall && styles.small];
  if (tone === 'brand') {
    return (
      <Gradient variant="brand" style={style}>
        <Icon name={icon} size={22} color="onBrand" />
      </Gradient>
    );
  }
  return (
    <View style={[style, { backgroundColor: colors[TONES[tone].background] }]}>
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
  small: { width: 36, height: 36, borderRadius: 12 },
});
