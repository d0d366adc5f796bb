import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/base/Button';
import { ScrollPage } from '@/components/base/ScrollPage';
import { useTheme } from '@/theme';

import { IconArtwork, StateLayout } from './StateLayout';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
  /** Further buttons, after Retry. */
  children?: ReactNode;
}

/** Fills the whole screen, and needs no navigator. */
export function ErrorState({ title, message, onRetry, children }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <ScrollPage>
        <StateLayout artwork={<IconArtwork icon="alert-circle" />} title={title} message={message}>
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
          {children}
        </StateLayout>
      </ScrollPage>
    </SafeAreaView>
  );
}
