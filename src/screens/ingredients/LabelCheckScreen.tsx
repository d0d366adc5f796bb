import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { HeaderPanel, StackHeader } from '@/components/base/Header';
import { Note } from '@/components/base/Note';
import { Screen } from '@/components/base/Screen';
import { ScrollPage } from '@/components/base/ScrollPage';
import { EmptyWatchListBanner } from '@/components/domain/EmptyWatchListBanner';
import { IngredientChips } from '@/components/domain/IngredientChips';
import { LabelField, useLiveLabelReport } from '@/components/domain/LabelField';
import { describeReport, MatchList } from '@/components/domain/MatchList';
import { IconArtwork, StateLayout } from '@/components/state/StateLayout';
import { useAddProduct } from '@/hooks/useAddProduct';
import { useHasWatchRules } from '@/hooks/useRuleIndex';

const INITIAL_ENTRY_COUNT = 60;

export function LabelCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const addProduct = useAddProduct();
  const hasWatchRules = useHasWatchRules();
  const [text, setText] = useState('');
  const report = useLiveLabelReport(text);
  const hasEntries = report.entries.length > 0;
  const saveButton = hasEntries && (
    <Button
      icon="heart-outline"
      label={t('labelCheck.save')}
      onPress={() => addProduct({ status: 'wanted', ingredientsRaw: text })}
    />
  );
  return (
    <Screen header={<StackHeader title={t('labelCheck.title')} />} footer={saveButton}>
      <ScrollPage>
        <HeaderPanel>
          <LabelField text={text} report={report} onChangeText={setText} />
        </HeaderPanel>
        {!hasWatchRules && <EmptyWatchListBanner />}
        {hasEntries ? (
          <>
            {hasWatchRules && (
              <Card title={describeReport(report, t)}>
                <MatchList report={report} />
                <Note>{t('label.disclaimer')}</Note>
              </Card>
            )}
            <Card title={t('labelCheck.allIngredients')}>
              <IngredientChips report={report} initialCount={INITIAL_ENTRY_COUNT} />
            </Card>
          </>
        ) : (
          <StateLayout
            artwork={<IconArtwork icon="scan-outline" />}
            title={t('labelCheck.emptyTitle')}
            message={t('labelCheck.emptyMessage')}
          />
        )}
      </ScrollPage>
    </Screen>
  );
}
