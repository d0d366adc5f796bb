import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Field } from '@/components/base/Field';
import { StackHeader } from '@/components/base/Header';
import { Note } from '@/components/base/Note';
import { Screen } from '@/components/base/Screen';
import { ScrollPage } from '@/components/base/ScrollPage';
import { TextBox } from '@/components/base/TextBox';
import { useAction } from '@/hooks/useAction';
import { useDatasetStore } from '@/hooks/useStores';
import { normaliseName } from '@/lib/ingredients';

import { StoredDataCard } from './StoredDataCard';
import { useDatasetReplaced } from './useDatasetReplaced';

export function DeleteAllScreen(): ReactElement {
  const { t } = useTranslation();
  const deleteAllData = useDatasetStore((state) => state.deleteAllData);
  const showCollection = useDatasetReplaced();
  const { isRunning, runAction } = useAction();
  const [typedWord, setTypedWord] = useState('');
  const expectedWord = t('deleteAll.word');
  const prompt = t('deleteAll.prompt', { word: expectedWord });

  async function deleteData(): Promise<void> {
    await deleteAllData();
    showCollection(t('deleteAll.done'));
  }

  return (
    <Screen header={<StackHeader title={t('deleteAll.title')} />}>
      <ScrollPage>
        <Banner tone="warning" message={t('deleteAll.warning')} />
        <StoredDataCard />
        <Card>
          <Field label={prompt}>
            <TextBox
              autoCapitalize="characters"
              autoCorrect={false}
              label={prompt}
              value={typedWord}
              onChangeText={setTypedWord}
            />
          </Field>
          <Button
            variant="destructive"
            label={t('deleteAll.confirm')}
            disabled={normaliseName(typedWord) !== normaliseName(expectedWord)}
            isLoading={isRunning}
            onPress={() => runAction(deleteData, t('deleteAll.failed'))}
          />
          <Note>{t('deleteAll.subscription')}</Note>
        </Card>
      </ScrollPage>
    </Screen>
  );
}
