import { useTranslation } from 'react-i18next';

import {
  describeName,
  getCatalogIngredient,
  normaliseName,
  type CatalogGroup,
  type CatalogIngredient,
  type IngredientEntry,
  type MatchableRule,
} from '@/lib/ingredients';
import { removeDuplicates } from '@/lib/lists';

const PREVIEW_NAME_COUNT = 2;

interface CatalogText {
  getIngredientName: (ingredient: CatalogIngredient) => string;
  /** The catalog's name for a label entry, or its own spelling when the catalog lacks it. */
  getEntryName: (entry: Pick<IngredientEntry, 'catalogId' | 'displayName'>) => string;
  getGroupName: (group: CatalogGroup) => string;
  joinNames: (names: readonly string[], maxCount?: number) => string;
  /** "Parfum, 香料 +3" or "Group of 8". */
  summariseRule: (rule: Pick<MatchableRule, 'name' | 'aliases'>) => string;
}

/** Returns the names of `ingredient` besides `shownName`, each language's most familiar one first. */
export function listOtherNames(ingredient: CatalogIngredient, shownName: string): string[] {
  const { inci, names = [], ja = [], ko = [] } = ingredient;
  const shownKey = normaliseName(shownName);
  const lists = [[inci, ...names], ja, ko].map((list) =>
    list.filter((name) => normaliseName(name) !== shownKey),
  );
  return [...lists.flatMap((list) => list.slice(0, 1)), ...lists.flatMap((list) => list.slice(1))];
}

export function useCatalogText(): CatalogText {
  const { t, i18n } = useTranslation();
  const isJapanese = i18n.language === 'ja';

  function joinNames(names: readonly string[], maxCount: number = names.length): string {
    const text = names.slice(0, maxCount).join(t('common.separator'));
    return names.length > maxCount ? `${text} +${names.length - maxCount}` : text;
  }

  function getIngredientName(ingredient: CatalogIngredient): string {
    return (isJapanese && ingredient.ja?.[0]) || ingredient.inci;
  }

  return {
    getIngredientName,
    getEntryName: ({ catalogId, displayName }) => {
      const ingredient = getCatalogIngredient(catalogId);
      return ingredient ? getIngredientName(ingredient) : displayName;
    },
    getGroupName: (group) => (isJapanese ? group.ja[0] : group.name),
    joinNames,
    summariseRule: ({ name, aliases }) => {
      const description = describeName(name);
      if (description.type === 'group')
        return t('rule.groupSize', { count: description.members.length });
      const catalogNames =
        description.type === 'ingredient' ? listOtherNames(description.ingredient, name) : [];
      return joinNames(removeDuplicates([...aliases, ...catalogNames]), PREVIEW_NAME_COUNT);
    },
  };
}
