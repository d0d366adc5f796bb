import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/base/Layout';
import { Note } from '@/components/base/Note';
import { AiDraftBanner } from '@/components/domain/AiDraftBanner';
import { LabelField, useLiveLabelReport } from '@/components/domain/LabelField';

import type { ProductForm } from './productForm';

export function IngredientsSection({ form }: { form: ProductForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const {
    ref,
    value: text,
    onChange: setText,
  } = useController({ control, name: 'ingredientsRaw' }).field;
  const { value: isAiFilled, onChange: setIsAiFilled } = useController({
    control,
    name: 'aiFilled',
  }).field;
  const report = useLiveLabelReport(text);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    if (nextText.trim() === '') setIsAiFilled(false);
  }

  return (
    <Column gap="md">
      <LabelField
        ref={ref}
        text={text}
        report={report}
        onChangeText={handleChangeText}
        onReplace={() => setIsAiFilled(false)}
      />
      {isAiFilled && <AiDraftBanner onConfirm={() => setIsAiFilled(false)} />}
      <Note>{t('label.disclaimer')}</Note>
    </Column>
  );
}
