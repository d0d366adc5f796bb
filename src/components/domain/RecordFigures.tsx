import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Figures } from '@/components/base/Figures';
import { useRecordsWhileFocused } from '@/hooks/useRecords';
import { useRuleStore } from '@/hooks/useStores';
import { countDataset, type DatasetCounts } from '@/storage/datasetCounts';

export function RecordFigures({ counts }: { counts: DatasetCounts }): ReactElement {
  const { t } = useTranslation();
  return (
    <Figures
      figures={[
        { label: t('figures.products'), value: counts.productCount },
        { label: t('figures.reviews'), value: counts.reviewCount },
        { label: t('figures.rules'), value: counts.ruleCount },
        { label: t('figures.photos'), value: counts.photoCount },
      ]}
    />
  );
}

export function StoredRecordFigures(): ReactElement {
  const records = useRecordsWhileFocused();
  const rules = useRuleStore((state) => state.rules);
  return <RecordFigures counts={countDataset({ records, rules })} />;
}
