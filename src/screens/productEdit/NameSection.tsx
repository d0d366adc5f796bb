import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/base/Banner';
import { Chip } from '@/components/base/Chip';
import { FormTextField } from '@/components/base/FormTextField';
import { Column, Row } from '@/components/base/Layout';
import { Note } from '@/components/base/Note';
import { useAiAccess } from '@/components/domain/useAiAccess';
import { usePremiumStore } from '@/hooks/useStores';

import { PhotoField } from './PhotoField';
import type { ProductForm } from './productForm';
import { useAiSearch } from './useAiSearch';

interface NameSectionProps {
  form: ProductForm;
  savedPhotoUri: string | null;
}

export function NameSection({ form, savedPhotoUri }: NameSectionProps): ReactElement {
  const { t } = useTranslation();
  const isPremium = usePremiumStore((state) => state.isPremium);
  const { disabledHint } = useAiAccess();
  const { isSearching, hasFailed, searchProduct } = useAiSearch(form);
  const searchButton = (
    <Chip
      tone="accent"
      icon={isPremium ? 'sparkles' : 'lock-closed'}
      label={isSearching ? t('ai.searching') : t('ai.search')}
      disabled={disabledHint !== null || isSearching}
      onPress={searchProduct}
    />
  );
  return (
    <Column gap="sm">
      <Row gap="md" align="flex-start">
        <PhotoField form={form} savedPhotoUri={savedPhotoUri} />
        <Column fill>
          <FormTextField
            control={form.control}
            name="name"
            label={t('product.name')}
            autoCapitalize="words"
            autoCorrect={false}
            accessory={searchButton}
          />
        </Column>
      </Row>
      {disabledHint !== null && (
        <Column align="flex-end">
          <Note icon="cloud-offline-outline">{disabledHint}</Note>
        </Column>
      )}
      {hasFailed && <Banner tone="danger" message={t('ai.searchFailed')} />}
    </Column>
  );
}
