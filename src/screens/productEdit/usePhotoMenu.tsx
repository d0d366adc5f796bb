import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/components/base/overlay/OverlayProvider';
import { useOptionSheet, type SheetOption } from '@/components/base/overlay/useOptionSheet';
import { usePhotoViewer } from '@/components/domain/usePhotoViewer';
import { useAction } from '@/hooks/useAction';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import type { PhotoChange } from '@/store/productStore';

import { CameraOverlay } from './CameraOverlay';

type PhotoSource = 'camera' | 'library';
type PhotoOption = SheetOption<PhotoSource | 'view' | 'remove'>;

/** Viewing and removing a photo stay available after premium has lapsed. */
export function usePhotoMenu(
  imageUri: string | null,
  onChange: (change: PhotoChange) => void,
): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photos } = useServices();
  const { premium } = useStores();
  const { runAction } = useAction();
  const { requirePremium } = usePremiumGate();
  const chooseOption = useOptionSheet();
  const showOverlay = useOverlay();
  const viewPhoto = usePhotoViewer();

  function listOptions(): PhotoOption[] {
    const { isPremium } = premium.getState();
    const sourceOptions: PhotoOption[] = [
      { value: 'camera', label: t('photo.camera'), icon: isPremium ? 'camera' : 'lock-closed' },
      { value: 'library', label: t('photo.library'), icon: isPremium ? 'images' : 'lock-closed' },
    ];
    if (!imageUri) return sourceOptions;
    return [
      { value: 'view', label: t('photo.view'), icon: 'expand' },
      ...sourceOptions,
      { value: 'remove', label: t('photo.remove'), icon: 'trash', tone: 'danger' },
    ];
  }

  async function replacePhoto(source: PhotoSource): Promise<void> {
    if (!(await requirePremium('photos'))) return;
    const sourceUri =
      source === 'camera'
        ? await showOverlay<string>((close) => <CameraOverlay onClose={close} />)
        : await photos.pickFromLibrary();
    if (!sourceUri) return;
    const draftUri = await photos.createDraftPhoto(sourceUri);
    // The user can close the form while the photo is being scaled.
    if (navigation.isFocused()) onChange({ kind: 'replace', draftUri });
    else await photos.discardDraftPhoto(draftUri);
  }

  async function openMenu(): Promise<void> {
    if (!imageUri && !(await requirePremium('photos'))) return;
    const choice = await chooseOption({ title: t('photo.title'), options: listOptions() });
    if (choice === 'camera' || choice === 'library') await replacePhoto(choice);
    if (choice === 'view' && imageUri) await viewPhoto(imageUri);
    if (choice === 'remove') onChange({ kind: 'remove' });
  }

  return () => runAction(openMenu, t('photo.failed'));
}
