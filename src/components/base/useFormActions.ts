import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';

import { useConfirm } from './overlay/ConfirmDialog';

interface FormActions {
  isSaving: boolean;
  /** Runs one write at a time, and none after `exitForm`. Shows a failure as a toast. */
  runWrite: (write: () => Promise<unknown>) => Promise<void>;
  /** Leaves without asking. The default navigation goes back. */
  exitForm: (navigate?: () => void) => void;
}

/** Asks before the user leaves a form that `hasChanges`. */
export function useFormActions(hasChanges: boolean): FormActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { isRunning, runAction } = useAction();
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
    isSaving: isRunning,
    runWrite: async (write) => {
      if (exit === null) await runAction(write);
    },
    exitForm: (navigate = navigation.goBack) => setExit({ navigate }),
  };
}
