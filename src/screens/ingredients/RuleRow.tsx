import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { ListRow } from '@/components/base/ListRow';
import { Touchable } from '@/components/base/Touchable';
import { useCatalogText } from '@/hooks/useCatalogText';
import type { RuleProducts } from '@/lib/ingredients';
import { createThemedStyles, SPACING } from '@/theme';
import type { IngredientRule, Product } from '@/types/records';

import { RuleIcon } from './RuleIcon';

function describeCounts({ exact, unclear }: RuleProducts<Product>, t: TFunction): string {
  const lines = [
    exact.length > 0 && t('count.products', { count: exact.length }),
    unclear.length > 0 && t('rule.unclearCount', { count: unclear.length }),
  ];
  return lines.filter(Boolean).join('\n') || t('common.none');
}

interface RuleRowProps {
  rule: IngredientRule;
  /** Undefined until the products have been counted. */
  products: RuleProducts<Product> | undefined;
  onDelete: () => void;
}

export function RuleRow({ rule, products, onDelete }: RuleRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { summariseRule } = useCatalogText();
  const [isSwiped, setIsSwiped] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <Touchable
          aria-label={t('rule.deleteNamed', { name: rule.name })}
          onPress={onDelete}
          style={styles.deleteButton}
        >
          <Icon name="trash-outline" color="onAlert" />
          <AppText variant="smallStrong" color="onAlert">
            {t('common.delete')}
          </AppText>
        </Touchable>
      )}
    >
      <ListRow
        leading={<RuleIcon rule={rule} />}
        title={rule.name}
        subtitle={summariseRule(rule)}
        value={products && describeCounts(products, t)}
        onPress={() => {
          if (!isSwiped) navigation.navigate('RuleDetail', { ruleId: rule.id });
        }}
      />
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  deleteButton: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.alert,
  },
}));
