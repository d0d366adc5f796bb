import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_ANALYSIS_REVIEW_COUNT } from '@/api/analysisRequest';
import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { StackHeader } from '@/components/base/Header';
import { Screen } from '@/components/base/Screen';
import { ScrollPage } from '@/components/base/ScrollPage';
import { LevelRadar } from '@/components/chart/LevelRadar';
import { useAiAccess } from '@/components/domain/useAiAccess';
import { IconArtwork, StateLayout } from '@/components/state/StateLayout';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useRecordsWhileFocused } from '@/hooks/useRecords';
import { useAnalysisStore, usePremiumStore } from '@/hooks/useStores';
import { calculateAverageLevels, countReviews } from '@/lib/reviews';

import { useSkinAnalysis } from './useSkinAnalysis';

export function SkinTendencyScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const analysis = useAnalysisStore((state) => state.analysis);
  const records = useRecordsWhileFocused();
  const reviewCount = countReviews(records);
  const averageLevels = useMemo(() => {
    const reviews = records.flatMap((record) => record.reviews);
    return reviews.length > 0 ? calculateAverageLevels(reviews) : null;
  }, [records]);

  return (
    <Screen
      header={<StackHeader title={t('tendency.title')} />}
      footer={<AnalysisControls reviewCount={reviewCount} />}
    >
      <ScrollPage>
        <Banner tone="accent" icon="information-circle" message={t('tendency.disclaimer')} />
        {averageLevels && (
          <Card title={t('compare.averageLevels')} accessory={t('tendency.radarHint')}>
            <LevelRadar levels={averageLevels} />
          </Card>
        )}
        {analysis && (
          <Card
            title={t('tendency.resultTitle')}
            accessory={`${formatTimestamp(analysis.createdAt)} · ${t('count.reviews', { count: analysis.reviewCount })}`}
          >
            <AppText selectable>{analysis.text}</AppText>
          </Card>
        )}
        {!analysis && averageLevels && (
          <Card title={t('tendency.emptyTitle')}>
            <AppText color="textSecondary">{t('tendency.emptyMessage')}</AppText>
          </Card>
        )}
        {!analysis && !averageLevels && (
          <StateLayout
            artwork={<IconArtwork icon="sparkles" />}
            title={t('tendency.emptyTitle')}
            message={t('tendency.emptyMessage')}
          />
        )}
      </ScrollPage>
    </Screen>
  );
}

function AnalysisControls({ reviewCount }: { reviewCount: number }): ReactElement {
  const { t } = useTranslation();
  const isPremium = usePremiumStore((state) => state.isPremium);
  const { isAnalysing, failureMessage, analyseRecords } = useSkinAnalysis();
  // A free user reaches the Paywall before the review threshold applies.
  const needsReviews = isPremium && reviewCount < MIN_ANALYSIS_REVIEW_COUNT;
  const thresholdHint = needsReviews
    ? t('tendency.needsReviews', { count: MIN_ANALYSIS_REVIEW_COUNT })
    : null;
  const disabledHint = useAiAccess().disabledHint ?? thresholdHint;
  const hint = isAnalysing ? t('tendency.analysing') : disabledHint;
  return (
    <>
      {failureMessage && <Banner tone="danger" message={failureMessage} />}
      <Button
        icon={isPremium ? 'sparkles' : 'lock-closed'}
        label={t('tendency.analyse')}
        disabled={disabledHint !== null}
        isLoading={isAnalysing}
        onPress={analyseRecords}
      />
      {hint && (
        <AppText variant="caption" color="textSecondary" align="center">
          {hint}
        </AppText>
      )}
    </>
  );
}
