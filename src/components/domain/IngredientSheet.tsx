import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { Button, ButtonRow } from '@/components/base/Button';
import { Column, Row } from '@/components/base/Layout';
import { LinkButton } from '@/components/base/LinkButton';
import { SheetHeader, useSheet } from '@/components/base/overlay/Sheet';
import { SectionLabel } from '@/components/base/SectionLabel';
import { Tag } from '@/components/base/Tag';
import { listOtherNames, useCatalogText } from '@/hooks/useCatalogText';
import { useRuleActions } from '@/hooks/useRuleActions';
import { useProductStore, useRuleStore } from '@/hooks/useStores';
import {
  findDuplicateRule,
  findProductsWithEntry,
  getCatalogGroup,
  getCatalogIngredient,
  type IngredientEntry,
  type RuleMatch,
} from '@/lib/ingredients';
import { RULE_KINDS, type RuleKind } from '@/types/records';

import { getMatchKind, MATCH_APPEARANCES } from './matchAppearance';
import { ProductChips } from './ProductChips';

const COLLAPSED_NAME_COUNT = 6;

interface IngredientSelection {
  entry: IngredientEntry;
  match: RuleMatch | null;
  productId?: string;
}

type SheetChoice = { kind: RuleKind } | { productId: string };

export function useIngredientSheet(): (selection: IngredientSelection) => Promise<void> {
  const navigation = useNavigation();
  const showSheet = useSheet();
  const { getEntryName } = useCatalogText();
  const { addRules } = useRuleActions();
  return async (selection) => {
    const choice = await showSheet<SheetChoice>((close) => (
      <IngredientSheet {...selection} onChoose={close} />
    ));
    if (!choice) return;
    if ('kind' in choice) await addRules(choice.kind, [getEntryName(selection.entry)]);
    else navigation.dispatch(StackActions.push('ProductDetail', choice));
  };
}

interface IngredientSheetProps extends IngredientSelection {
  onChoose: (choice: SheetChoice) => void;
}

function IngredientSheet({
  entry,
  match,
  productId,
  onChoose,
}: IngredientSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getEntryName, getGroupName } = useCatalogText();
  const records = useProductStore((state) => state.records);
  const rules = useRuleStore((state) => state.rules);
  const ingredient = getCatalogIngredient(entry.catalogId);
  const otherNames = ingredient ? listOtherNames(ingredient, entry.displayName) : [];
  const existingRule = findDuplicateRule({ name: getEntryName(entry), aliases: [] }, rules);
  const otherProducts = useMemo(() => {
    const products = records.map(({ product }) => product).filter(({ id }) => id !== productId);
    return findProductsWithEntry(products, entry);
  }, [records, entry, productId]);

  return (
    <>
      <SheetHeader
        title={entry.displayName}
        subtitle={ingredient ? t(`role.${ingredient.role}`) : t('ingredient.notInCatalog')}
      />
      {match && (
        <Banner
          {...MATCH_APPEARANCES[getMatchKind(match)]}
          message={t(`ingredient.matchedBy.${getMatchKind(match)}`, { name: match.rule.name })}
        />
      )}
      {otherNames.length > 0 && <OtherNames names={otherNames} />}
      {ingredient?.groups && (
        <Column gap="sm">
          <SectionLabel>{t('ingredient.groups')}</SectionLabel>
          <Row wrap gap="sm">
            {ingredient.groups.map((groupId) => (
              <Tag
                key={groupId}
                isLarge
                icon="layers-outline"
                label={getGroupName(getCatalogGroup(groupId))}
              />
            ))}
          </Row>
        </Column>
      )}
      <Column gap="xs">
        <SectionLabel>{t('ingredient.otherProducts')}</SectionLabel>
        {otherProducts.length === 0 ? (
          <AppText color="textSecondary">{t('common.none')}</AppText>
        ) : (
          <ProductChips products={otherProducts} onSelect={(id) => onChoose({ productId: id })} />
        )}
      </Column>
      <ButtonRow>
        {RULE_KINDS.filter((kind) => kind !== existingRule?.kind).map((kind) => (
          <Button
            key={kind}
            variant={kind === 'watch' ? 'primary' : 'secondary'}
            label={t(existingRule ? 'rule.moveTo' : 'rule.addTo', { list: t(`rule.kind.${kind}`) })}
            onPress={() => onChoose({ kind })}
          />
        ))}
      </ButtonRow>
    </>
  );
}

function OtherNames({ names }: { names: string[] }): ReactElement {
  const { t } = useTranslation();
  const { joinNames } = useCatalogText();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_NAME_COUNT);
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <SectionLabel>{t('ingredient.otherNames')}</SectionLabel>
        {names.length > visibleCount && (
          <LinkButton label={t('common.showAll')} onPress={() => setVisibleCount(names.length)} />
        )}
      </Row>
      <AppText>{joinNames(names, visibleCount)}</AppText>
    </Column>
  );
}
