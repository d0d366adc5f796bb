import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/base/Card';
import { Chip, ChipGroup } from '@/components/base/Chip';
import { useCatalogText } from '@/hooks/useCatalogText';
import { useRuleActions } from '@/hooks/useRuleActions';
import { useRuleStore } from '@/hooks/useStores';
import { findDuplicateRule, getCatalogGroup, type GroupId } from '@/lib/ingredients';

const COMMON_GROUP_IDS: GroupId[] = [
  'euFragranceAllergens',
  'essentialOils',
  'dryingAlcohols',
  'isothiazolinones',
  'parabens',
  'sulfates',
];

/** Offers groups for the Watch list with one tap each. */
export function CommonGroups(): ReactElement | null {
  const { t } = useTranslation();
  const { getGroupName } = useCatalogText();
  const { addRules } = useRuleActions();
  const rules = useRuleStore((state) => state.rules);
  const names = COMMON_GROUP_IDS.map((groupId) => getGroupName(getCatalogGroup(groupId))).filter(
    (name) => !findDuplicateRule({ name, aliases: [] }, rules),
  );
  if (names.length === 0) return null;
  return (
    <Card title={t('rule.commonGroups')}>
      <ChipGroup>
        {names.map((name) => (
          <Chip
            key={name}
            tone="accent"
            icon="add"
            label={name}
            onPress={() => addRules('watch', [name])}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
