import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/base/Card';
import { DateField } from '@/components/base/date/DateField';
import { Row } from '@/components/base/Layout';
import { LinkButton } from '@/components/base/LinkButton';
import { StatusPicker } from '@/components/domain/StatusPicker';
import {
  movePeriodDate,
  removePeriod,
  updatePeriod,
  type HistoryError,
  type PeriodDateField,
} from '@/lib/periods';
import type { Period } from '@/types/records';

interface PeriodCardProps {
  periods: Period[];
  index: number;
  errors: HistoryError[];
  onChange: (periods: Period[]) => void;
}

export function PeriodCard({ periods, index, errors, onChange }: PeriodCardProps): ReactElement {
  const { t } = useTranslation();
  const period = periods[index];
  const isCurrent = period.endDate === null;
  const fields: PeriodDateField[] = isCurrent ? ['startDate'] : ['startDate', 'endDate'];
  const removeButton = periods.length > 1 && (
    <LinkButton
      icon="trash-outline"
      label={t('history.remove')}
      onPress={() => onChange(removePeriod(periods, index))}
    />
  );
  return (
    <Card
      title={isCurrent ? t('history.currentPeriod') : t('history.period', { number: index + 1 })}
      accessory={removeButton}
    >
      <StatusPicker
        selectedStatus={period.status}
        onSelect={(status) => onChange(updatePeriod(periods, index, { status }))}
      />
      <Row wrap gap="md" align="flex-start">
        {fields.map((field) => {
          const error = errors.find(
            (candidate) => candidate.index === index && candidate.field === field,
          );
          return (
            <DateField
              key={field}
              label={t(`history.${field}`)}
              value={period[field]}
              error={error && t(`history.error.${error.code}`)}
              onChange={(date) => onChange(movePeriodDate(periods, index, field, date))}
            />
          );
        })}
      </Row>
    </Card>
  );
}
