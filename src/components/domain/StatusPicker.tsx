import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/base/Segments';
import { STATUSES, type Status } from '@/types/records';

interface StatusPickerProps {
  selectedStatus: Status;
  onSelect: (status: Status) => void;
}

export function StatusPicker({ selectedStatus, onSelect }: StatusPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('product.status')}
      values={STATUSES}
      selectedValue={selectedStatus}
      getLabel={(status) => t(`status.${status}`)}
      onSelect={onSelect}
    />
  );
}
