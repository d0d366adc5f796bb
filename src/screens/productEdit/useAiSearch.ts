import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AutofillResponse } from '@/api/aiClient';
import { useAutofillMutation } from '@/api/queries/ai';
import { useConfirm } from '@/components/base/overlay/ConfirmDialog';
import { useAiAccess } from '@/components/domain/useAiAccess';
import { useAction } from '@/hooks/useAction';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useServices } from '@/hooks/useServices';
import { cleanText } from '@/lib/text';

import type { ProductForm } from './productForm';

interface AiSearch {
  isSearching: boolean;
  hasFailed: boolean;
  searchProduct: () => Promise<void>;
}

export function useAiSearch(form: ProductForm): AiSearch {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { runAction } = useAction();
  const { requirePremium } = usePremiumGate();
  const { requireConsent } = useAiAccess();
  const mutation = useAutofillMutation(useServices().ai);
  const [hasFailed, setHasFailed] = useState(false);

  async function applyDraft({ category, ingredients }: AutofillResponse): Promise<void> {
    const mayReplace =
      cleanText(form.getValues('ingredientsRaw')) === '' ||
      (await confirm({
        icon: 'sparkles',
        title: t('ai.replaceTitle'),
        message: t('ai.replaceMessage'),
        confirmLabel: t('ai.replace'),
        cancelLabel: t('ai.keep'),
      }));
    if (!mayReplace) return;
    form.setValue('category', category, { shouldDirty: true });
    form.setValue('ingredientsRaw', ingredients.join(', '), { shouldDirty: true });
    form.setValue('aiFilled', true, { shouldDirty: true });
  }

  async function requestDraft(): Promise<void> {
    setHasFailed(false);
    if (!(await requirePremium('aiSearch'))) return;
    if (!(await form.trigger(['name', 'brand'], { shouldFocus: true }))) return;
    if (!(await requireConsent())) return;

    const [name, brand] = form.getValues(['name', 'brand']).map(cleanText);
    const result = await mutation.mutateAsync({ name, brand });
    const isStale = !navigation.isFocused() || cleanText(form.getValues('name')) !== name;
    if (isStale) return;
    if (result.kind === 'ok') await applyDraft(result.data);
    else setHasFailed(true);
  }

  return {
    isSearching: mutation.isPending,
    hasFailed,
    searchProduct: () => runAction(requestDraft),
  };
}
