import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { CardSectionList } from '@/components/base/CardSectionList';
import { HeaderPanel, StackHeader } from '@/components/base/Header';
import { IconButton } from '@/components/base/IconButton';
import { Column, Row } from '@/components/base/Layout';
import { Screen } from '@/components/base/Screen';
import { ProductRow } from '@/components/domain/ProductRow';
import { RuleCoverage } from '@/components/domain/RuleCoverage';
import { MissingRecordScreen } from '@/components/state/MissingRecordScreen';
import { useCatalogText } from '@/hooks/useCatalogText';
import { useRuleActions } from '@/hooks/useRuleActions';
import { useRuleStore } from '@/hooks/useStores';
import type { StackScreenProps } from '@/navigation/routes';
import type { Product } from '@/types/records';

import { RuleIcon } from './RuleIcon';
import { useProductsByRule } from './useProductsByRule';

function renderProduct(product: Product): ReactElement {
  return <ProductRow key={product.id} product={product} />;
}

export function RuleDetailScreen({
  navigation,
  route,
}: StackScreenProps<'RuleDetail'>): ReactElement {
  const { t } = useTranslation();
  const { ruleId } = route.params;
  const { joinNames } = useCatalogText();
  const { deleteRule } = useRuleActions();
  const rule = useRuleStore((state) => state.rules.find(({ id }) => id === ruleId));
  const products = useProductsByRule()?.get(ruleId);
  if (!rule) return <MissingRecordScreen />;

  const headerActions = (
    <>
      <IconButton
        icon="create-outline"
        label={t('rule.editTitle')}
        onPress={() => navigation.navigate('RuleEdit', { kind: rule.kind, ruleId })}
      />
      <IconButton
        icon="trash-outline"
        label={t('rule.delete')}
        onPress={() => deleteRule(rule, navigation.goBack)}
      />
    </>
  );
  const sections = products && [
    {
      title: t('rule.containedIn'),
      rows: products.exact.map(renderProduct),
      emptyText: t('rule.notContained'),
    },
    { title: t('rule.unclearIn'), rows: products.unclear.map(renderProduct) },
  ];
  return (
    <Screen header={<StackHeader actions={headerActions} />}>
      <CardSectionList sections={sections ?? []} note={t('label.disclaimer')}>
        <HeaderPanel>
          <Row gap="md">
            <RuleIcon rule={rule} />
            <Column fill>
              <AppText variant="small" color="textSecondary">
                {t(`rule.kind.${rule.kind}`)}
              </AppText>
              <AppText role="heading" variant="subtitle">
                {rule.name}
              </AppText>
            </Column>
          </Row>
          {rule.note !== '' && <AppText>{rule.note}</AppText>}
          {rule.aliases.length > 0 && (
            <AppText variant="caption" color="textSecondary">
              {t('rule.aliasList', { names: joinNames(rule.aliases) })}
            </AppText>
          )}
          <RuleCoverage ruleNames={[rule.name, ...rule.aliases]} />
        </HeaderPanel>
      </CardSectionList>
    </Screen>
  );
}
