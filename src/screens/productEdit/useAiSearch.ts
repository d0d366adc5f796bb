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

  function getText(field: 'name' | 'brand' | 'ingredientsRaw'): string {
    return cleanText(form.getValues(field));
  }

  function confirmReplacement(): Promise<boolean> {
    return confirm({
      icon: 'sparkles',
      title: t('ai.replaceTitle'),
      message: t('ai.replaceMessage'),
      confirmLabel: t('ai.replace'),
      cancelLabel: t('ai.keep'),
    });
  }

  function applyDraft({ category, ingredients }: AutofillResponse): void {
    form.setValue('category', category, { shouldDirty: true });
    form.setValue('ingredientsRaw', ingredients.join(', '), { shouldDirty: true });
    form.setValue('aiFilled', true, { shouldDirty: true });
  }

  async function requestDraft(): Promise<void> {
    setHasFailed(false);
    if (!(await requirePremium('aiSearch'))) return;
    if (!(await form.trigger(['name', 'brand'], { shouldFocus: true }))) return;
    if (!(await requireConsent())) return;

    // Asks before the request, because a sheet or picker may be open when the response arrives.
    const typedIngredients = getText('ingredientsRaw');
    if (typedIngredients !== '' && !(await confirmReplacement())) return;

    const name = getText('name');
    const result = await mutation.mutateAsync({ name, brand: getText('brand') });
    const wasEdited = getText('name') !== name || getText('ingredientsRaw') !== typedIngredients;
    if (wasEdited || !navigation.isFocused()) return;
    if (result.kind === 'ok') applyDraft(result.data);
    else setHasFailed(true);
  }

  return {
    isSearching: mutation.isPending,
    hasFailed,
    searchProduct: () => runAction(requestDraft),
  };
}
