import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/base/date/DateField';
import { Field } from '@/components/base/Field';
import { Row } from '@/components/base/Layout';
import { LinkButton } from '@/components/base/LinkButton';
import { StatusPicker } from '@/components/domain/StatusPicker';
import { StatusTag } from '@/components/domain/StatusTag';
import { useToday } from '@/hooks/useStores';
import {
  createInitialPeriods,
  findOpeningDate,
  getCurrentStatus,
  isEndedStatus,
} from '@/lib/periods';
import type { ProductRecord } from '@/types/records';

import type { ProductForm } from './productForm';
import { ReminderShortcuts } from './ReminderShortcuts';

interface DatesSectionProps {
  form: ProductForm;
  /** Undefined for a new product. */
  record: ProductRecord | undefined;
}

export function DatesSection({ form, record }: DatesSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { control } = form;
  const revalidation = { deps: 'useStartDate' } as const;
  const initialStatus = useController({ control, name: 'status' }).field;
  const startDate = useController({ control, name: 'startDate', rules: revalidation }).field;
  const useStart = useController({ control, name: 'useStartDate' });
  const reminderDate = useController({ control, name: 'reminderDate' }).field;

  const periods =
    record?.periods ??
    createInitialPeriods(initialStatus.value, startDate.value, useStart.field.value);
  const status = getCurrentStatus(periods);
  return (
    <>
      <Field label={t('product.status')}>
        {record ? (
          <Row wrap gap="sm" justify="space-between">
            <StatusTag status={status} />
            <LinkButton
              icon="time-outline"
              label={t('history.edit')}
              onPress={() => navigation.navigate('HistoryEdit', { productId: record.product.id })}
            />
          </Row>
        ) : (
          <StatusPicker selectedStatus={status} onSelect={initialStatus.onChange} />
        )}
      </Field>
      <Row wrap gap="md" align="flex-start">
        {!record && isEndedStatus(status) && (
          <DateField
            label={t('product.useStartDate')}
            value={useStart.field.value}
            error={useStart.fieldState.error?.message}
            onChange={useStart.field.onChange}
            onClear={() => useStart.field.onChange(null)}
          />
        )}
        {!record && (
          <DateField
            label={t(`product.startDate.${status}`)}
            value={startDate.value}
            onChange={startDate.onChange}
          />
        )}
        {status !== 'used_up' && (
          <DateField
            allowsFuture
            icon="alarm-outline"
            label={t('reminder.date')}
            value={reminderDate.value}
            onChange={reminderDate.onChange}
            onClear={() => reminderDate.onChange(null)}
          />
        )}
      </Row>
      {status !== 'used_up' && (
        <ReminderShortcuts
          openingDate={findOpeningDate(periods) ?? today}
          reminderDate={reminderDate.value}
          onSelect={reminderDate.onChange}
        />
      )}
    </>
  );
}
