import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, SPACING, useTheme } from '@/theme';

import { MAX_FONT_SCALE } from './AppText';
import { useFieldBoxStyles } from './Field';

export interface TextBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({ label, isInvalid, ...inputProps }: TextBoxProps): ReactElement {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[boxStyles.box, isFocused && boxStyles.focused, isInvalid && boxStyles.invalid]}>
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.brandStart}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    // The box draws the focus state.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { ...typography.body, minHeight: 112, maxHeight: 222, textAlignVertical: 'top' },
}));
