import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { Note } from '@/components/base/Note';
import { SheetHeader } from '@/components/base/overlay/Sheet';
import { describeReport, MatchList } from '@/components/domain/MatchList';
import type { LabelReport } from '@/lib/ingredients';
import type { Product } from '@/types/records';

interface MatchSheetProps {
  product: Product;
  report: LabelReport;
  onClose: () => void;
}

export function MatchSheet({ product, report, onClose }: MatchSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SheetHeader
        title={describeReport(report, t)}
        subtitle={t('product.saved', { name: product.name })}
      />
      <MatchList report={report} />
      <Note>{product.aiFilled ? t('ai.draftNotice') : t('label.disclaimer')}</Note>
      <Button label={t('product.view')} onPress={onClose} />
    </>
  );
}
