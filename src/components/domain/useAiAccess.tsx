import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { IconTile } from '@/components/base/IconTile';
import { Column } from '@/components/base/Layout';
import { ListRow } from '@/components/base/ListRow';
import { Note } from '@/components/base/Note';
import { SheetHeader, useSheet } from '@/components/base/overlay/Sheet';
import { useServices } from '@/hooks/useServices';
import { useNetworkStore, useStores } from '@/hooks/useStores';

interface AiAccess {
  /** Why the AI buttons are disabled, or null when they are not. */
  disabledHint: string | null;
  /** Asks for consent unless it was given, and resolves with the answer. */
  requireConsent: () => Promise<boolean>;
}

export function useAiAccess(): AiAccess {
  const { t } = useTranslation();
  const { ai } = useServices();
  const settingsStore = useStores().settings;
  const showSheet = useSheet();
  const offlineHint = useNetworkStore((state) => state.isOffline) ? t('ai.needsConnection') : null;

  async function requireConsent(): Promise<boolean> {
    const { settings, updateSettings } = settingsStore.getState();
    if (settings.hasAiConsent) return true;
    if (!(await showSheet<boolean>((close) => <ConsentSheet onAnswer={close} />))) return false;
    await updateSettings({ hasAiConsent: true });
    return true;
  }

  return { disabledHint: ai ? offlineHint : t('ai.unavailable'), requireConsent };
}

function ConsentSheet({ onAnswer }: { onAnswer: (hasConsented: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SheetHeader title={t('consent.title')} />
      <Column>
        <AppText color="textSecondary">{t('consent.message')}</AppText>
        <ListRow
          isFlush
          leading={<IconTile icon="sparkles" />}
          title={t('ai.search')}
          subtitle={t('consent.searchData')}
        />
        <ListRow
          isFlush
          leading={<IconTile icon="analytics" />}
          title={t('tendency.title')}
          subtitle={t('consent.analysisData')}
        />
        <ListRow
          isFlush
          leading={<IconTile icon="lock-closed" tone="success" />}
          title={t('consent.privateTitle')}
          subtitle={t('consent.privateData')}
        />
      </Column>
      <Note>{t('consent.revokeHint')}</Note>
      <Column gap="xs">
        <Button label={t('consent.agree')} onPress={() => onAnswer(true)} />
        <Button variant="text" label={t('consent.decline')} onPress={() => onAnswer(false)} />
      </Column>
    </>
  );
}
