import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { FormScreen } from '@/components/base/FormScreen';
import { FormTextField } from '@/components/base/FormTextField';
import { Column } from '@/components/base/Layout';
import { useConfirm } from '@/components/base/overlay/ConfirmDialog';
import { Segments } from '@/components/base/Segments';
import { useFormActions } from '@/components/base/useFormActions';
import { MissingRecordScreen } from '@/components/state/MissingRecordScreen';
import { useRecord } from '@/hooks/useRecords';
import { useStores, useToday } from '@/hooks/useStores';
import { MAX_MEMO_LENGTH } from '@/lib/limits';
import type { StackScreenProps } from '@/navigation/routes';
import { playSaveHaptic } from '@/services/haptics';
import type { ReviewInput } from '@/store/productStore';
import { ASPECTS, SCENT_PREFERENCES } from '@/types/records';

import { LevelSlider } from './LevelSlider';
import { buildDefaultValues, buildReviewSchema } from './reviewForm';
import { ReviewHeader } from './ReviewHeader';

export function ReviewEditScreen({ route }: StackScreenProps<'ReviewEdit'>): ReactElement {
  const { t } = useTranslation();
  const { productId, reviewId } = route.params;
  const { products } = useStores();
  const confirm = useConfirm();
  const record = useRecord(productId);
  const review = record?.reviews.find(({ id }) => id === reviewId);
  const { control, formState, handleSubmit } = useForm<ReviewInput>({
    resolver: yupResolver(buildReviewSchema(t)),
    defaultValues: buildDefaultValues(review, useToday()),
  });
  const { isSaving, runWrite, exitForm } = useFormActions(formState.isDirty);
  if (!record) return <MissingRecordScreen />;

  async function saveReview(values: ReviewInput): Promise<void> {
    await products.getState().saveReview(productId, values, reviewId);
    playSaveHaptic();
    exitForm();
  }

  async function deleteReview(savedReviewId: string): Promise<void> {
    const shouldDelete = await confirm({
      icon: 'trash-outline',
      title: t('review.deleteTitle'),
      message: t('review.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!shouldDelete) return;
    await runWrite(async () => {
      await products.getState().deleteReview(productId, savedReviewId);
      exitForm();
    });
  }

  return (
    <FormScreen
      layout="cards"
      title={reviewId ? t('review.editTitle') : t('review.newTitle')}
      isSaving={isSaving}
      onSave={() => runWrite(handleSubmit(saveReview))}
    >
      <ReviewHeader control={control} record={record} />
      <Card>
        <Column>
          {ASPECTS.map((aspect) => (
            <Controller
              key={aspect}
              control={control}
              name={aspect}
              render={({ field }) => (
                <LevelSlider aspect={aspect} level={field.value} onChange={field.onChange} />
              )}
            />
          ))}
          <Controller
            control={control}
            name="scentPreference"
            render={({ field }) => (
              <Segments
                label={t('review.scentPreference')}
                values={SCENT_PREFERENCES}
                selectedValue={field.value}
                getLabel={(preference) => t(`scentPreference.${preference}`)}
                onSelect={(preference) =>
                  field.onChange(preference === field.value ? null : preference)
                }
              />
            )}
          />
        </Column>
      </Card>
      <Card>
        <FormTextField
          multiline
          control={control}
          name="memo"
          label={t('review.memo')}
          placeholder={t('review.memoPlaceholder')}
          characterLimit={MAX_MEMO_LENGTH}
        />
      </Card>
      {reviewId && (
        <Button
          variant="destructiveText"
          icon="trash-outline"
          label={t('review.delete')}
          onPress={() => deleteReview(reviewId)}
        />
      )}
    </FormScreen>
  );
}
