import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/base/Tag';
import { useAiAccess } from '@/components/domain/useAiAccess';
import { useAction } from '@/hooks/useAction';

import { SettingsRow } from './SettingsGroup';
import { useSettings } from './useSettings';

export function AiConsentRow(): ReactElement {
  const { t } = useTranslation();
  const { runAction } = useAction();
  const { requireConsent } = useAiAccess();
  const { settings, saveSettings } = useSettings();
  const { hasAiConsent } = settings;
  return (
    <SettingsRow
      role="switch"
      aria-checked={hasAiConsent}
      icon="cloud-upload-outline"
      title={t('settings.aiConsent')}
      subtitle={hasAiConsent ? t('settings.aiConsentOn') : t('settings.aiConsentOff')}
      trailing={
        <Tag
          tone={hasAiConsent ? 'success' : 'neutral'}
          label={hasAiConsent ? t('common.on') : t('common.off')}
        />
      }
      onPress={() =>
        hasAiConsent ? saveSettings({ hasAiConsent: false }) : runAction(requireConsent)
      }
    />
  );
}
