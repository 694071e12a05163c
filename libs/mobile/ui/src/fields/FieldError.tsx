import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../feedback';
import { typography } from '../theme';
import { Icon, Text } from '../typography';

export function FieldError({ message }: { message: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.row}>
      <View style={[styles.icon, { height: typography.caption.lineHeight * fontScale }]}>
        <Icon glyph={CircleAlert} size={16} color="error" />
      </View>
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
});
