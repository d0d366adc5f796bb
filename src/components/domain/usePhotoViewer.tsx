import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOverlay } from '@/components/base/overlay/OverlayProvider';

import { MediaFrame } from './MediaFrame';

export function usePhotoViewer(): (imageUri: string) => Promise<void> {
  const { t } = useTranslation();
  const showOverlay = useOverlay();
  return (imageUri) =>
    showOverlay<void>((close) => (
      <MediaFrame onClose={close}>
        <Image
          accessible
          accessibilityLabel={t('photo.title')}
          source={{ uri: imageUri }}
          cachePolicy="memory"
          contentFit="contain"
          style={styles.image}
        />
      </MediaFrame>
    ));
}

const styles = StyleSheet.create({ image: { flex: 1, marginBottom: 60 } });
