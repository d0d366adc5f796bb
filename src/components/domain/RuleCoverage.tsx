import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/base/Banner';
import { listOtherNames, useCatalogText } from '@/hooks/useCatalogText';
import { describeName } from '@/lib/ingredients';
import { removeDuplicates } from '@/lib/lists';

const COLLAPSED_NAME_COUNT = 8;

/** Says what a rule matches besides `ruleNames`, which are its name and aliases. */
export function RuleCoverage({ ruleNames }: { ruleNames: string[] }): ReactElement {
  const { t } = useTranslation();
  const { getIngredientName, joinNames } = useCatalogText();
  const [isExpanded, setIsExpanded] = useState(false);

  function listCoveredNames(name: string): string[] {
    const description = describeName(name);
    if (description.type === 'group') return description.members.map(getIngredientName);
    return description.type === 'ingredient' ? listOtherNames(description.ingredient, name) : [];
  }

  const isGroup = describeName(ruleNames[0]).type === 'group';
  const names = removeDuplicates(ruleNames.flatMap(listCoveredNames));
  if (names.length === 0) {
    return <Banner tone="neutral" icon="information-circle" message={t('rule.spellingOnly')} />;
  }

  const visibleCount = isExpanded ? names.length : COLLAPSED_NAME_COUNT;
  return (
    <Banner
      tone="accent"
      icon={isGroup ? 'layers' : 'language'}
      message={t(isGroup ? 'rule.matchesMembers' : 'rule.alsoMatches', {
        names: joinNames(names, visibleCount),
      })}
      action={
        names.length > visibleCount
          ? { label: t('common.showAll'), onPress: () => setIsExpanded(true) }
          : undefined
      }
    />
  );
}
