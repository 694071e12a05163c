import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton, type Action } from '../controls';
import { radii, sizes, spacing, useColors } from '../theme';
import { Icon, Text, type Glyph, type Tone } from '../typography';
import { useAnnouncement } from './useAnnouncement';

const GLYPH_BY_TONE: Record<Tone, Glyph> = {
  primary: Info,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface NoticeProps {
  tone: Tone;
  title: string;
  /** A sentence starts its own line; a fragment follows the title. */
  detail?: string;
  glyph?: Glyph;
  action?: Action;
}

/** An inline message that does not block the screen. */
export function Notice({
  tone,
  title,
  detail,
  glyph = GLYPH_BY_TONE[tone],
  action,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const separator = detail?.endsWith('.') ? '\n' : ' · ';
  useAnnouncement(detail ? `${title}. ${detail}` : title);

  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon glyph={glyph} size={18} color={tone} />
      <Text role="alert" variant="caption" color={tone} style={styles.message}>
        <Text variant="captionStrong" color={tone}>
          {title}
        </Text>
        {detail ? separator + detail : null}
      </Text>
      {action && <TextButton isSmall color={tone} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: 10 },
});
