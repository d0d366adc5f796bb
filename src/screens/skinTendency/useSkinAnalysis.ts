import { useTranslation } from 'react-i18next';

import {
  buildAnalysisRequest,
  MIN_ANALYSIS_REVIEW_COUNT,
  selectAnalysisRecords,
} from '@/api/analysisRequest';
import { useAnalysisMutation } from '@/api/queries/ai';
import { useAiAccess } from '@/components/domain/useAiAccess';
import { useAction } from '@/hooks/useAction';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useServices } from '@/hooks/useServices';
import { useStores, useToday } from '@/hooks/useStores';
import { countReviews } from '@/lib/reviews';

interface SkinAnalysis {
  isAnalysing: boolean;
  failureMessage: string | null;
  analyseRecords: () => Promise<void>;
}

export function useSkinAnalysis(): SkinAnalysis {
  const { t, i18n } = useTranslation();
  const { analysis, products } = useStores();
  const today = useToday();
  const { runAction } = useAction();
  const { requirePremium } = usePremiumGate();
  const { requireConsent } = useAiAccess();
  const mutation = useAnalysisMutation(useServices().ai, i18n.language);

  async function requestAnalysis(): Promise<void> {
    if (!(await requirePremium('skinTendency'))) return;
    const { records } = products.getState();
    const reviewCount = countReviews(selectAnalysisRecords(records));
    if (reviewCount < MIN_ANALYSIS_REVIEW_COUNT || !(await requireConsent())) return;

    const result = await mutation.mutateAsync(buildAnalysisRequest(records, today));
    if (result.kind === 'ok')
      await analysis.getState().saveAnalysis({ text: result.data.text, reviewCount });
  }

  function getFailureMessage(): string | null {
    const kind = mutation.data?.kind;
    if (kind === undefined || kind === 'ok') return null;
    return kind === 'rate_limited' ? t('tendency.busy') : t('tendency.failed');
  }

  return {
    isAnalysing: mutation.isPending,
    failureMessage: getFailureMessage(),
    analyseRecords: () => runAction(requestAnalysis),
  };
}
