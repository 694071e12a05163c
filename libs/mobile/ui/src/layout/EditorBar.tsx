import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextButton, Touchable } from '../controls';
import { createThemedStyles, MAX_BAR_FONT_SCALE, radii, spacing } from '../theme';
import { Text } from '../typography';
import { TopBar } from './TopBar';

interface EditorBarProps {
  title: string;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  onCancel: () => void;
  onSubmit: () => void;
}

export function EditorBar({
  title,
  submitLabel = 'Save',
  isSubmitDisabled,
  onCancel,
  onSubmit,
}: EditorBarProps): ReactElement {
  const styles = useStyles();

  const submitButton = (
    <Touchable disabled={isSubmitDisabled} onPress={onSubmit}>
      <View style={styles.pill}>
        <Text variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {submitLabel}
        </Text>
      </View>
    </Touchable>
  );

  return (
    <View style={styles.bar}>
      <TopBar
        title={title}
        leading={<TextButton label="Cancel" onPress={onCancel} />}
        trailing={submitButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingBottom: spacing.sm },
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
