import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, useColors, useThemeScheme } from '../theme';
import { Text } from '../typography';
import { FieldError } from './FieldError';
import { inputTextStyle } from './inputText';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  ref?: Ref<TextInput>;
  label: string;
  errorMessage?: string;
  /** A control inside the field's trailing edge. */
  accessory?: ReactNode;
  onBlur?: () => void;
}

export function TextField({
  label,
  errorMessage,
  accessory,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useThemeScheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong">
        {label}
      </Text>
      <View style={[styles.frame, isFocused && styles.focused, !!errorMessage && styles.invalid]}>
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    ...inputTextStyle,
    minHeight: sizes.field - 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  multilineInput: { minHeight: 112, maxHeight: 220, lineHeight: 22, textAlignVertical: 'top' },
  accessory: { paddingRight: spacing.md },
}));
