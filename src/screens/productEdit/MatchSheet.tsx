import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { Note } from '@/components/base/Note';
import { SheetHeader, useSheet } from '@/components/base/overlay/Sheet';
import { describeReport, MatchList } from '@/components/domain/MatchList';
import { useHasWatchRules, useRuleIndex } from '@/hooks/useRuleIndex';
import { checkProductLabel, type LabelReport } from '@/lib/ingredients';
import type { Product } from '@/types/records';

/** Returns a function that shows what a saved product matched, if it matched anything. */
export function useMatchSheet(): (product: Product) => Promise<void> {
  const ruleIndex = useRuleIndex();
  const showSheet = useSheet();
  return async (product) => {
    const report = checkProductLabel(product, ruleIndex);
    if (!report.entryMatches.some(Boolean) && !report.unitemisedFragrance) return;
    await showSheet((close) => <MatchSheet product={product} report={report} onClose={close} />);
  };
}

interface MatchSheetProps {
  product: Product;
  report: LabelReport;
  onClose: () => void;
}

function MatchSheet({ product, report, onClose }: MatchSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasWatchRules = useHasWatchRules();
  return (
    <>
      <SheetHeader
        title={
          hasWatchRules
            ? describeReport(report, t)
            : t('label.goodHeadline', { count: report.goodEntryCount })
        }
        subtitle={t('product.saved', { name: product.name })}
      />
      <MatchList report={report} />
      <Note>{product.aiFilled ? t('ai.draftNotice') : t('label.disclaimer')}</Note>
      <Button label={t('product.view')} onPress={onClose} />
    </>
  );
}
