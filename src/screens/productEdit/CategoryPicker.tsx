import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Field } from '@/components/base/Field';
import { Touchable } from '@/components/base/Touchable';
import { Thumbnail } from '@/components/domain/ProductThumbnail';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { CATEGORIES, type Category } from '@/types/records';

interface CategoryPickerProps {
  selectedCategory: Category;
  onSelect: (category: Category) => void;
}

export function CategoryPicker({ selectedCategory, onSelect }: CategoryPickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const selectedName = (
    <AppText variant="captionStrong" color="accent">
      {t(`category.${selectedCategory}`)}
    </AppText>
  );
  return (
    <Field label={t('product.category')} accessory={selectedName}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('product.category')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.options}
      >
        {CATEGORIES.map((category) => {
          const isSelected = category === selectedCategory;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(category)}
              style={styles.option}
            >
              <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                <Thumbnail category={category} size={54} />
              </View>
              <AppText
                variant={isSelected ? 'smallStrong' : 'small'}
                color={isSelected ? 'accent' : 'textSecondary'}
              >
                {t(`category.${category}`)}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { marginHorizontal: -SPACING.xl },
  options: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  option: { minWidth: 64, alignItems: 'center', gap: SPACING.xs },
  frame: { borderWidth: 2, borderColor: colors.surface, borderRadius: RADIUS.tile },
  selectedFrame: { borderColor: colors.accent },
}));
