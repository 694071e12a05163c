import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { spacing } from '../theme';
import { Text } from '../typography';

const COLLAPSE_OFFSET = 36;

interface LargeTitleProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

/** The first thing in a screen's scrolling content. */
export function LargeTitle({ title, subtitle, leading }: LargeTitleProps): ReactElement {
  return (
    <View style={[styles.row, !!subtitle && styles.subtitledRow]}>
      {leading}
      <View style={styles.text}>
        <Text role="heading" variant={leading ? 'title' : 'largeTitle'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

interface CollapsedTitle {
  /** The title for the top bar: undefined while the large one is in view. */
  collapsedTitle: string | undefined;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export function useCollapsedTitle(title: string, collapseOffset = COLLAPSE_OFFSET): CollapsedTitle {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const handleScroll = useCallback<CollapsedTitle['handleScroll']>(
    (event) => setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset),
    [collapseOffset],
  );

  return { collapsedTitle: isCollapsed ? title : undefined, handleScroll };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  subtitledRow: { paddingBottom: spacing.md },
  text: { flex: 1 },
});
