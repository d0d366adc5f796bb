import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/base/FormScreen';
import { FormTextField } from '@/components/base/FormTextField';
import { useFormActions } from '@/components/base/useFormActions';
import { MissingRecordScreen } from '@/components/state/MissingRecordScreen';
import { useRecord } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useStores';
import type { StackScreenProps } from '@/navigation/routes';

import { CategoryPicker } from './CategoryPicker';
import { DatesSection } from './DatesSection';
import { IngredientsSection } from './IngredientsSection';
import { useMatchSheet } from './MatchSheet';
import { NameSection } from './NameSection';
import { buildDefaultValues, buildProductSchema, type ProductFormValues } from './productForm';
import { useSaveProduct } from './useSaveProduct';

export function ProductEditScreen({
  navigation,
  route,
}: StackScreenProps<'ProductEdit'>): ReactElement {
  const { t } = useTranslation();
  const { productId } = route.params;
  const record = useRecord(productId);
  const form = useForm<ProductFormValues>({
    // AI search validates the name before any submit, and typing must clear that error.
    mode: 'onChange',
    resolver: yupResolver(buildProductSchema(t)),
    defaultValues: buildDefaultValues(record, route.params, useToday()),
  });
  const { isSaving, runWrite, exitForm } = useFormActions(form.formState.isDirty);
  const saveProduct = useSaveProduct(productId);
  const showMatches = useMatchSheet();
  if (productId && !record) return <MissingRecordScreen />;

  async function submitForm(values: ProductFormValues): Promise<void> {
    const product = await saveProduct(values);
    if (!product) return;
    exitForm(async () => {
      await showMatches(product);
      if (productId) navigation.goBack();
      else navigation.replace('ProductDetail', { productId: product.id });
    });
  }

  return (
    <FormScreen
      layout="form"
      title={productId ? t('product.editTitle') : t('product.newTitle')}
      isSaving={isSaving}
      onSave={() => runWrite(form.handleSubmit(submitForm))}
    >
      <NameSection form={form} savedPhotoUri={record?.product.photoUri ?? null} />
      <FormTextField
        control={form.control}
        name="brand"
        label={t('product.brand')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={form.control}
        name="category"
        render={({ field }) => (
          <CategoryPicker selectedCategory={field.value} onSelect={field.onChange} />
        )}
      />
      <IngredientsSection form={form} />
      <DatesSection form={form} record={record} />
    </FormScreen>
  );
}
