import { sizes, Text, TextButton } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface ResendControlProps {
  remainingSeconds: number;
  isDisabled: boolean;
  onResend: () => void;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function ResendControl({
  remainingSeconds,
  isDisabled,
  onResend,
}: ResendControlProps): ReactElement {
  if (remainingSeconds === 0) {
    return (
      <TextButton isSmall label="Send a new code" isDisabled={isDisabled} onPress={onResend} />
    );
  }
  return (
    <View style={styles.countdown}>
      <Text variant="caption" color="textSecondary" style={styles.countdownText}>
        Send a new code in {formatCountdown(remainingSeconds)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  countdownText: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
