import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Touchable } from '../controls';
import { createThemedStyles, radii, sizes, spacing, useColors, useThemeScheme } from '../theme';
import { Icon } from '../typography';
import { inputTextStyle } from './inputText';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'placeholder' | 'onSubmitEditing'
> {
  /** Also the default placeholder. */
  label: string;
  query: string;
  onQueryChange: (query: string) => void;
  onFocus?: () => void;
  /** `prominent` is a screen's main input; `inline` filters a list inside a form or a sheet. */
  variant?: 'prominent' | 'inline';
}

export function SearchField({
  label,
  query,
  onQueryChange,
  onFocus,
  variant = 'inline',
  ...inputProps
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useThemeScheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(): void {
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <View style={[styles.frame, styles[variant], isFocused && styles.focused]}>
      <Icon glyph={Search} color={isFocused ? 'text' : 'textSecondary'} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onChangeText={onQueryChange}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {query !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={() => onQueryChange('')}
          style={styles.clearButton}
        >
          <Icon glyph={CircleX} size={18} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1 },
  prominent: {
    minHeight: sizes.field,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  inline: {
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  input: {
    ...inputTextStyle,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: 0,
    color: colors.text,
  },
  clearButton: { alignItems: 'center' },
}));
