import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { StackHeader } from './Header';
import { useConfirm } from './overlay/ConfirmDialog';
import { Screen } from './Screen';
import { ScrollPage } from './ScrollPage';

interface FormScreenProps {
  title: string;
  layout: 'form' | 'cards';
  isSaving: boolean;
  onSave: () => void;
  children: ReactNode;
}

/** Save is in the header, where the keyboard cannot cover it. */
export function FormScreen({
  title,
  layout,
  isSaving,
  onSave,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const saveButton = (
    <Button variant="text" label={t('common.save')} isLoading={isSaving} onPress={onSave} />
  );
  return (
    <Screen isPlain={layout === 'form'} header={<StackHeader title={title} actions={saveButton} />}>
      <ScrollPage layout={layout}>{children}</ScrollPage>
    </Screen>
  );
}

interface FormExit {
  /** True once `exitForm` was called. */
  isExiting: boolean;
  /** Leaves without asking. The default navigation goes back. */
  exitForm: (navigate?: () => void) => void;
}

/** Asks before the user leaves a form that `hasChanges`. */
export function useFormExit(hasChanges: boolean): FormExit {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(hasChanges && exit === null, async ({ data }) => {
    const shouldDiscard = await confirm({
      icon: 'create-outline',
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });

  // Navigation waits for the render that lifts the guard.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return {
    isExiting: exit !== null,
    exitForm: (navigate = navigation.goBack) => setExit({ navigate }),
  };
}
