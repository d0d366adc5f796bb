import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Figures } from '@/components/base/Figures';
import { HeaderPanel, StackHeader } from '@/components/base/Header';
import { Note } from '@/components/base/Note';
import { Screen } from '@/components/base/Screen';
import { ScrollPage } from '@/components/base/ScrollPage';
import { CollectionButton } from '@/components/domain/CollectionButton';
import { LoadingState } from '@/components/state/LoadingState';
import { IconArtwork, StateLayout } from '@/components/state/StateLayout';
import { useDeferredRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useStores';
import { findCollectionPatterns } from '@/lib/collection';
import type { PatternReport } from '@/lib/ingredients';
import { MIN_TOLERATED_USE_DAYS } from '@/lib/reviews';

import { PatternCard } from './PatternCard';

/** With 4 products on each side, an ingredient confined to one side is significant. */
const SUFFICIENT_PRODUCT_COUNT = 4;

export function PatternsScreen(): ReactElement {
  const { t } = useTranslation();
  const records = useDeferredRecords();
  const today = useToday();
  const report = useMemo(() => records && findCollectionPatterns(records, today), [records, today]);
  return (
    <Screen header={<StackHeader title={t('patterns.title')} />}>
      {report ? (
        <ScrollPage>
          <HeaderPanel>
            <AppText variant="caption" color="textSecondary">
              {t('patterns.source', { count: report.reactedCount + report.toleratedCount })}
            </AppText>
          </HeaderPanel>
          {report.patterns.map((pattern) => (
            <PatternCard
              key={pattern.ingredients[0].displayName}
              pattern={pattern}
              report={report}
            />
          ))}
          {report.patterns.length === 0 && <NoPatterns report={report} />}
          {report.patterns.length > 0 && <Note>{t('patterns.chance')}</Note>}
          <Note icon="funnel-outline">
            {t('patterns.method', { dayCount: MIN_TOLERATED_USE_DAYS })}
          </Note>
        </ScrollPage>
      ) : (
        <LoadingState message={t('patterns.loading')} />
      )}
    </Screen>
  );
}

function chooseNextStep({
  reactedCount,
  toleratedCount,
}: PatternReport): 'tolerated' | 'reacted' | 'continue' {
  if (toleratedCount < SUFFICIENT_PRODUCT_COUNT) return 'tolerated';
  return reactedCount < SUFFICIENT_PRODUCT_COUNT ? 'reacted' : 'continue';
}

function NoPatterns({ report }: { report: PatternReport }): ReactElement {
  const { t } = useTranslation();
  return (
    <StateLayout
      artwork={<IconArtwork icon="git-compare-outline" />}
      title={t('patterns.emptyTitle')}
      message={t(`patterns.nextStep.${chooseNextStep(report)}`)}
    >
      <Card>
        <Figures
          figures={[
            { label: t('patterns.reacted'), value: report.reactedCount },
            { label: t('patterns.tolerated'), value: report.toleratedCount },
          ]}
        />
      </Card>
      <CollectionButton />
    </StateLayout>
  );
}
