import { usePermissionRefusal } from '@pinfold/features/permissions';
import {
  IconTile,
  ListRow,
  RowContent,
  spacing,
  TextButton,
  useAnnouncement,
  useColors,
  useIsCompactWidth,
  type Glyph,
} from '@pinfold/ui';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { REFUSAL_TEXTS, type ImagePermissionName } from '../permissions/permissionTexts';

const MIN_INLINE_BUTTON_WIDTH = 260;

interface AddMenuRowProps {
  glyph: Glyph;
  title: string;
  subtitle: string;
  /** Given while this way of adding is at work; it replaces `subtitle`. */
  progressLabel?: string;
  onPress: () => void;
}

export function AddMenuRow({ glyph, progressLabel, ...rowProps }: AddMenuRowProps): ReactElement {
  return progressLabel === undefined ? (
    <ListRow isFlush leading={<IconTile glyph={glyph} />} {...rowProps} />
  ) : (
    <ProgressRow glyph={glyph} title={rowProps.title} label={progressLabel} />
  );
}

interface ProgressRowProps extends Pick<AddMenuRowProps, 'glyph' | 'title'> {
  label: string;
}

function ProgressRow({ glyph, title, label }: ProgressRowProps): ReactElement {
  const colors = useColors();
  useAnnouncement(label);

  return (
    <View accessible role="progressbar" aria-label={label}>
      <RowContent
        isFlush
        title={title}
        subtitle={label}
        leading={<IconTile glyph={glyph} />}
        trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
      />
    </View>
  );
}

interface PermissionRowProps extends AddMenuRowProps {
  permissionName: ImagePermissionName;
}

/** An `AddMenuRow` that is disabled, with the reason, while its permission is refused. */
export function PermissionRow({ permissionName, ...rowProps }: PermissionRowProps): ReactElement {
  const { isRefused, openSystemSettings } = usePermissionRefusal(permissionName);
  const isStacked = useIsCompactWidth(MIN_INLINE_BUTTON_WIDTH);

  if (!isRefused) {
    return <AddMenuRow {...rowProps} />;
  }
  return (
    <View style={!isStacked && styles.refusedRow}>
      <Pressable role="button" disabled style={!isStacked && styles.refusedOption}>
        <RowContent
          isFlush
          title={rowProps.title}
          titleColor="textSecondary"
          subtitle={REFUSAL_TEXTS[permissionName]}
          leading={
            <View style={styles.refusedTile}>
              <IconTile glyph={rowProps.glyph} />
            </View>
          }
        />
      </Pressable>
      <TextButton label="Open Settings" isSmall onPress={openSystemSettings} />
    </View>
  );
}

const styles = StyleSheet.create({
  refusedRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  refusedOption: { flex: 1 },
  refusedTile: { opacity: 0.4 },
});
