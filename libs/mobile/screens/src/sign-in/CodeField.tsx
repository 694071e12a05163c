import { parseSignInCode, SIGN_IN_CODE_LENGTH } from '@pinfold/features/account';
import { createThemedStyles, FieldError, radii, spacing, Text, useThemeScheme } from '@pinfold/ui';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

const MAX_DIGIT_FONT_SCALE = 1.4;

interface CodeFieldProps {
  code: string;
  errorMessage?: string;
  onChangeCode: (code: string) => void;
}

/** Six boxes drawn over one input, so that autofill, paste and screen readers work. */
export function CodeField({ code, errorMessage, onChangeCode }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const colorScheme = useThemeScheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <View>
        {/* No maxLength, which would cut a pasted "123 456". No caretHidden, which disables pasting on Android. */}
        <TextInput
          aria-label="Six-digit code"
          value={code}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={colorScheme}
          onChangeText={(text) => onChangeCode(parseSignInCode(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === code.length && styles.activeBox,
                !!errorMessage && styles.invalidBox,
              ]}
            >
              <Text
                variant="bodyStrong"
                maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}
                style={styles.digit}
              >
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  // They cover the input and pass touches to it. iOS sends none to a transparent input.
  boxes: {
    flexDirection: 'row',
    gap: spacing.sm,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderWidth: 2, borderColor: colors.error },
  digit: { fontSize: 22, lineHeight: 28 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // With text this small, a tap on any box puts the caret after the last digit.
    fontSize: 1,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
