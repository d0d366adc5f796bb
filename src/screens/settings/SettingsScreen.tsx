import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Screen } from '@/components/base/Screen';
import { ScrollPage } from '@/components/base/ScrollPage';
import { StoredRecordFigures } from '@/components/domain/RecordFigures';
import { SPACING } from '@/theme';

import { AiConsentRow } from './AiConsentRow';
import { BackupGroup } from './BackupGroup';
import { DisplayGroup } from './DisplayGroup';
import { PlanGroup } from './PlanGroup';
import { ReminderGroup } from './ReminderGroup';
import { SettingsGroup, SettingsRow } from './SettingsGroup';
import { SettingsHeader } from './SettingsHeader';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<SettingsHeader />}>
      <ScrollPage layout="rows">
        <Card>
          <StoredRecordFigures />
        </Card>
        <PlanGroup />
        <ReminderGroup />
        <DisplayGroup />
        <BackupGroup />
        <SettingsGroup title={t('settings.privacyGroup')}>
          <AiConsentRow />
          <SettingsRow
            icon="shield-checkmark-outline"
            title={t('document.privacy.title')}
            onPress={() => navigation.navigate('Document', { name: 'privacy' })}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.aboutGroup')}>
          <SettingsRow
            icon="information-circle-outline"
            title={t('document.disclaimers.title')}
            onPress={() => navigation.navigate('Document', { name: 'disclaimers' })}
          />
          <SettingsRow
            icon="document-text-outline"
            title={t('document.terms.title')}
            onPress={() => navigation.navigate('Document', { name: 'terms' })}
          />
          <SettingsRow
            icon="code-slash-outline"
            title={t('settings.licences')}
            onPress={() => navigation.navigate('Licences')}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.resetGroup')}>
          <SettingsRow
            isDestructive
            icon="trash-outline"
            title={t('deleteAll.title')}
            onPress={() => navigation.navigate('DeleteAll')}
          />
        </SettingsGroup>
        <AppText variant="small" color="textSecondary" align="center" style={styles.version}>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { paddingTop: SPACING.xl } });
