import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { ScrollPage } from '@/components/base/ScrollPage';
import { Touchable } from '@/components/base/Touchable';
import { MediaFrame } from '@/components/domain/MediaFrame';
import { IconArtwork, StateLayout } from '@/components/state/StateLayout';
import { useForeground } from '@/hooks/useForeground';
import { useServices } from '@/hooks/useServices';
import { useSystemLinks } from '@/hooks/useSystemLinks';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

interface CameraOverlayProps {
  /** Receives the URI of the temporary file, or nothing on cancel. */
  onClose: (sourceUri?: string) => void;
}

export function CameraOverlay({ onClose }: CameraOverlayProps): ReactElement {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  useForeground(refreshPermission);
  return (
    <MediaFrame onClose={onClose}>
      {permission?.granted && <Viewfinder onCapture={onClose} />}
      {permission?.granted === false && <CameraDenied />}
    </MediaFrame>
  );
}

function Viewfinder({ onCapture }: { onCapture: (sourceUri: string) => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { photos } = useServices();
  const cameraRef = useRef<CameraView>(null);
  const [canCapture, setCanCapture] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function capturePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    setCanCapture(false);
    try {
      const { uri } = await cameraRef.current.takePictureAsync();
      // The user can close the camera while the file is being written.
      if (cameraRef.current) onCapture(uri);
      else await photos.discardDraftPhoto(uri);
    } catch {
      setHasFailed(true);
      setCanCapture(true);
    }
  }

  return (
    <>
      <CameraView
        ref={cameraRef}
        onCameraReady={() => setCanCapture(true)}
        onMountError={() => setHasFailed(true)}
        style={styles.preview}
      />
      <View style={styles.controls}>
        {hasFailed && <Banner tone="danger" message={t('photo.cameraFailed')} />}
        <Touchable
          aria-label={t('photo.shutter')}
          disabled={!canCapture}
          onPress={capturePhoto}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
      </View>
    </>
  );
}

function CameraDenied(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { openSettings } = useSystemLinks();
  return (
    <ScrollPage>
      <Card style={styles.denied}>
        <StateLayout
          artwork={<IconArtwork icon="camera" />}
          title={t('photo.deniedTitle')}
          message={t('photo.deniedMessage')}
        >
          <Button label={t('common.openSettings')} onPress={openSettings} />
        </StateLayout>
      </Card>
    </ScrollPage>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { flex: 1 },
  controls: { gap: SPACING.lg, padding: SPACING.xxl },
  shutterRing: {
    alignSelf: 'center',
    padding: SPACING.xs,
    borderWidth: 3,
    borderColor: colors.onMedia,
    borderRadius: RADIUS.pill,
  },
  shutter: { width: 58, height: 58, borderRadius: RADIUS.pill, backgroundColor: colors.onMedia },
  denied: { marginVertical: 'auto' },
}));
