import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { CardSectionList } from '@/components/base/CardSectionList';
import { HeaderPanel, StackHeader } from '@/components/base/Header';
import { ListRow } from '@/components/base/ListRow';
import { SheetHeader, useSheet } from '@/components/base/overlay/Sheet';
import { Screen } from '@/components/base/Screen';

import licences from './generated/licences.json';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const showSheet = useSheet();

  function showLicence({ name, licence, text }: (typeof licences)[number]): void {
    void showSheet(() => (
      <>
        <SheetHeader title={name} subtitle={licence} />
        <AppText variant="caption" color="textSecondary">
          {text}
        </AppText>
      </>
    ));
  }

  const rows = licences.map((item) => (
    <ListRow
      key={item.name}
      title={item.name}
      value={item.licence}
      onPress={item.text ? () => showLicence(item) : undefined}
    />
  ));
  return (
    <Screen header={<StackHeader title={t('settings.licences')} />}>
      <CardSectionList
        sections={[{ title: t('settings.libraries'), rows }]}
        note={t('settings.licencesNote')}
      >
        <HeaderPanel>
          <AppText variant="caption" color="textSecondary">
            {t('settings.catalogCredit')}
          </AppText>
        </HeaderPanel>
      </CardSectionList>
    </Screen>
  );
}
