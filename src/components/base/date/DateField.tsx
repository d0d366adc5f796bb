import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormat } from '@/hooks/useDateFormat';
import { SPACING } from '@/theme';

import { AppText } from '../AppText';
import { Field, useFieldBoxStyles } from '../Field';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { useDateSheet, type DateSheetOptions } from './useDateSheet';

interface DateFieldProps extends DateSheetOptions {
  icon?: IconName;
  error?: string;
}

/** Shares the width of a row with its siblings. */
export function DateField({
  icon = 'calendar-outline',
  error,
  ...sheetOptions
}: DateFieldProps): ReactElement {
  const boxStyles = useFieldBoxStyles();
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const showDateSheet = useDateSheet();
  const { label, value } = sheetOptions;
  const valueText = value === null ? t('date.notSet') : formatDate(value, 'medium');
  return (
    <View style={styles.field}>
      <Field label={label} error={error}>
        <Touchable
          aria-label={`${label}: ${valueText}`}
          onPress={() => showDateSheet(sheetOptions)}
          style={[boxStyles.box, styles.box, error !== undefined && boxStyles.invalid]}
        >
          <AppText color={value === null ? 'textSecondary' : 'textPrimary'}>{valueText}</AppText>
          <Icon name={icon} size={18} />
        </Touchable>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 132 },
  box: { justifyContent: 'space-between', gap: SPACING.xs, paddingHorizontal: SPACING.md },
});
