import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { StackHeader } from '@/components/base/Header';
import { Screen } from '@/components/base/Screen';
import { ScrollPage } from '@/components/base/ScrollPage';

import { IconArtwork, StateLayout } from './StateLayout';

/** Stands in for the screen of a deleted product or rule, such as one opened from a notification. */
export function MissingRecordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader />}>
      <ScrollPage>
        <StateLayout
          artwork={<IconArtwork icon="trash-outline" />}
          title={t('missing.title')}
          message={t('missing.message')}
        >
          <Button label={t('missing.action')} onPress={navigation.goBack} />
        </StateLayout>
      </ScrollPage>
    </Screen>
  );
}
