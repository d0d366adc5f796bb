import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { CardRow } from '@/components/base/Card';
import { Gradient } from '@/components/base/Gradient';
import { TabHeader } from '@/components/base/Header';
import { IconButton } from '@/components/base/IconButton';
import { IconTile } from '@/components/base/IconTile';
import { Column } from '@/components/base/Layout';
import { ListRow } from '@/components/base/ListRow';
import { Note } from '@/components/base/Note';
import { Screen } from '@/components/base/Screen';
import { LIST_PROPS, pageStyles } from '@/components/base/ScrollPage';
import { Segments } from '@/components/base/Segments';
import { useRuleActions } from '@/hooks/useRuleActions';
import { useRuleStore } from '@/hooks/useStores';
import { RADIUS, SPACING } from '@/theme';
import { RULE_KINDS, type IngredientRule, type RuleKind } from '@/types/records';

import { CommonGroups } from './CommonGroups';
import { EmptyRuleList } from './EmptyRuleList';
import { RuleRow } from './RuleRow';
import { useProductsByRule } from './useProductsByRule';

/** Common groups stay on offer after the first tap, until the Watch list outgrows this. */
const MAX_STARTER_RULE_COUNT = 3;

export function IngredientsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rules = useRuleStore((state) => state.rules);
  const productsByRuleId = useProductsByRule();
  const { deleteRule } = useRuleActions();
  const [selectedKind, setSelectedKind] = useState<RuleKind>('watch');

  function listRules(kind: RuleKind): IngredientRule[] {
    return rules.filter((rule) => rule.kind === kind);
  }

  function openRuleForm(): void {
    navigation.navigate('RuleEdit', { kind: selectedKind });
  }

  const visibleRules = listRules(selectedKind);
  return (
    <Screen
      header={
        <TabHeader
          title={t('tab.Ingredients')}
          subtitle={t('rule.subtitle')}
          actions={
            <IconButton
              variant="brand"
              icon="add"
              label={t('rule.newTitle')}
              onPress={openRuleForm}
            />
          }
        >
          <Segments
            label={t('rule.list')}
            values={RULE_KINDS}
            selectedValue={selectedKind}
            getLabel={(kind) => `${t(`rule.kind.${kind}`)} · ${listRules(kind).length}`}
            onSelect={setSelectedKind}
          />
        </TabHeader>
      }
    >
      <FlatList
        {...LIST_PROPS}
        contentContainerStyle={pageStyles.rows}
        data={visibleRules}
        renderItem={({ item, index }) => (
          <CardRow index={index} rowCount={visibleRules.length}>
            <RuleRow
              rule={item}
              products={productsByRuleId?.get(item.id)}
              onDelete={() => deleteRule(item)}
            />
          </CardRow>
        )}
        ListHeaderComponent={
          <Gradient variant="soft" style={styles.labelCheck}>
            <ListRow
              leading={<IconTile tone="brand" icon="scan-outline" />}
              title={t('labelCheck.title')}
              subtitle={t('labelCheck.subtitle')}
              onPress={() => navigation.navigate('LabelCheck')}
            />
          </Gradient>
        }
        ListEmptyComponent={<EmptyRuleList kind={selectedKind} onAdd={openRuleForm} />}
        ListFooterComponent={
          <Column gap="md">
            {selectedKind === 'watch' && visibleRules.length <= MAX_STARTER_RULE_COUNT && (
              <CommonGroups />
            )}
            <Note>{t('label.disclaimer')}</Note>
          </Column>
        }
        ListFooterComponentStyle={styles.listFooter}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  labelCheck: { marginBottom: SPACING.md, borderRadius: RADIUS.card },
  listFooter: { paddingTop: SPACING.md },
});
