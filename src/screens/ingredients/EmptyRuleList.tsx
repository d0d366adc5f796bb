import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { IconArtwork, StateLayout } from '@/components/state/StateLayout';
import type { RuleKind } from '@/types/records';

interface EmptyRuleListProps {
  kind: RuleKind;
  onAdd: () => void;
}

export function EmptyRuleList({ kind, onAdd }: EmptyRuleListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateLayout
      artwork={<IconArtwork icon={kind === 'watch' ? 'flask' : 'leaf'} />}
      title={t(`rule.empty.${kind}.title`)}
      message={t(`rule.empty.${kind}.message`)}
    >
      <Button icon="add" label={t('rule.add')} onPress={onAdd} />
    </StateLayout>
  );
}
