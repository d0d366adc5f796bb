import { useEffect, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Gradient } from '@/components/base/Gradient';
import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { Thumbnail } from '@/components/domain/ProductThumbnail';
import { useServices } from '@/hooks/useServices';
import { usePremiumStore } from '@/hooks/useStores';
import { RADIUS, SPACING } from '@/theme';

import type { ProductForm } from './productForm';
import { usePhotoMenu } from './usePhotoMenu';

interface PhotoFieldProps {
  form: ProductForm;
  savedPhotoUri: string | null;
}

export function PhotoField({ form, savedPhotoUri }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { photos } = useServices();
  const isPremium = usePremiumStore((state) => state.isPremium);
  const category = useWatch({ control: form.control, name: 'category' });
  const { value: photo, onChange } = useController({ control: form.control, name: 'photo' }).field;

  const draftUri = photo.kind === 'replace' ? photo.draftUri : null;
  const keptUri = photo.kind === 'keep' && savedPhotoUri ? photos.resolveUri(savedPhotoUri) : null;
  const imageUri = draftUri ?? keptUri;
  const openMenu = usePhotoMenu(imageUri, onChange);

  // Saving copies the draft, so it is discarded whether or not the form is saved.
  useEffect(() => {
    if (draftUri) return () => void photos.discardDraftPhoto(draftUri);
  }, [draftUri, photos]);

  return (
    <Touchable
      aria-label={imageUri ? t('photo.change') : t('photo.add')}
      onPress={openMenu}
      style={styles.field}
    >
      <Thumbnail category={category} size={80} imageUri={imageUri} />
      <Gradient variant="brand" style={styles.badge}>
        <Icon name="camera" size={15} color="onBrand" />
        {!isPremium && <Icon name="lock-closed" size={11} color="onBrand" />}
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: SPACING.lg, marginRight: SPACING.xs },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 7,
    borderRadius: RADIUS.pill,
  },
});
