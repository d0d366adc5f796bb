import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { Chip } from '@/components/base/Chip';
import { FormScreen } from '@/components/base/FormScreen';
import { Row } from '@/components/base/Layout';
import { Note } from '@/components/base/Note';
import { useFormActions } from '@/components/base/useFormActions';
import { MissingRecordScreen } from '@/components/state/MissingRecordScreen';
import { useRecord } from '@/hooks/useRecords';
import { useProductStore, useToastStore, useToday } from '@/hooks/useStores';
import {
  appendPeriod,
  findFutureDateErrors,
  findOrderErrors,
  hasSharedBoundary,
  prependPeriod,
  separateBoundary,
} from '@/lib/periods';
import type { StackScreenProps } from '@/navigation/routes';
import { playSaveHaptic } from '@/services/haptics';
import type { Period, ProductRecord } from '@/types/records';

import { PeriodCard } from './PeriodCard';

export function HistoryEditScreen({ route }: StackScreenProps<'HistoryEdit'>): ReactElement {
  const record = useRecord(route.params.productId);
  return record ? <HistoryForm record={record} /> : <MissingRecordScreen />;
}

function HistoryForm({ record }: { record: ProductRecord }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const replacePeriods = useProductStore((state) => state.replacePeriods);
  const showToast = useToastStore((state) => state.showToast);
  const [periods, setPeriods] = useState<Period[]>(record.periods);
  const { isSaving, runWrite, exitForm } = useFormActions(periods !== record.periods);
  const errors = [
    ...findOrderErrors(periods),
    ...findFutureDateErrors(periods, record.periods, today),
  ];

  async function saveHistory(): Promise<void> {
    if (errors.length > 0) return showToast({ message: t('history.invalid'), isError: true });
    await replacePeriods(record.product.id, periods);
    playSaveHaptic();
    exitForm();
  }

  return (
    <FormScreen
      layout="cards"
      title={t('history.title')}
      isSaving={isSaving}
      onSave={() => runWrite(saveHistory)}
    >
      <Button
        variant="text"
        icon="add"
        label={t('history.addEarlier')}
        onPress={() => setPeriods(prependPeriod(periods))}
      />
      {periods.map((_, index) => (
        <Fragment key={index}>
          <PeriodCard periods={periods} index={index} errors={errors} onChange={setPeriods} />
          {hasSharedBoundary(periods, index) && (
            <Row wrap gap="sm" justify="center">
              <Note icon="link">{t('history.linked')}</Note>
              <Chip
                tone="accent"
                label={t('history.separate')}
                onPress={() => setPeriods(separateBoundary(periods, index))}
              />
            </Row>
          )}
        </Fragment>
      ))}
      <Button
        variant="text"
        icon="add"
        label={t('history.addLater')}
        onPress={() => setPeriods(appendPeriod(periods, today))}
      />
    </FormScreen>
  );
}
