import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { countCharacters } from '@/lib/text';
import { createThemedStyles, RADIUS, SIZE } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

interface FieldProps {
  label: string;
  /** Shown at the end of the label row. */
  accessory?: ReactNode;
  error?: string;
  children: ReactNode;
}

export function Field({ label, accessory, error, children }: FieldProps): ReactElement {
  return (
    <Column gap="sm">
      <Row gap="sm" justify="space-between">
        <AppText variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
        {accessory}
      </Row>
      {children}
      {error !== undefined && <FieldError message={error} />}
    </Column>
  );
}

function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={17} color="danger" />
      <AppText role="alert" variant="caption" color="danger">
        {message}
      </AppText>
    </Row>
  );
}

export function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const { t } = useTranslation();
  const length = countCharacters(text);
  return (
    <AppText variant="small" color={length > limit ? 'danger' : 'textSecondary'}>
      {t('form.counter', { length, limit })}
    </AppText>
  );
}

/** The outlined box that text and date fields share. */
export const useFieldBoxStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: SIZE.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
