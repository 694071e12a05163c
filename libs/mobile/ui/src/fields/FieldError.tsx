import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../feedback';
import { Icon, Text } from '../typography';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.row}>
      <View style={styles.icon}>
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
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
