import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/base/Tag';
import type { Tone } from '@/theme';
import type { Status } from '@/types/records';

export const STATUS_TONES: Record<Status, Tone> = {
  in_use: 'accent',
  stopped: 'warning',
  wanted: 'highlight',
  used_up: 'neutral',
};

export function StatusTag({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  return <Tag tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
