import type { ReactElement, ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenLayout } from '../layout';
import { createThemedStyles, radii, spacing } from '../theme';
import { Text } from '../typography';
import { useDragToClose } from './useDragToClose';

export interface SheetHeading {
  title: string;
  description?: string;
  /** A tile or a picture above the title. */
  illustration?: ReactNode;
}

interface SheetPanelProps extends SheetHeading {
  isVisible: boolean;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function SheetPanel({
  title,
  description,
  illustration,
  isVisible,
  onClose,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { isTablet } = useScreenLayout();
  const { dragOffset, dragHandlers } = useDragToClose(isVisible, onClose);
  const paddingBottom = isTablet ? spacing.xl : Math.max(bottom, spacing.sm) + spacing.md;

  return (
    <Animated.View
      style={[
        styles.panel,
        isTablet && [styles.dialog, { marginBottom: bottom + spacing.xl }],
        { marginTop: top + spacing.xl, transform: [{ translateY: dragOffset }] },
      ]}
    >
      <View style={styles.handleArea} {...dragHandlers}>
        <View style={styles.handle} />
      </View>
      <ScrollView
        // With the controls in `footer`, a hardware keyboard could not scroll the content otherwise.
        tabIndex={footer ? 0 : undefined}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? spacing.xs : paddingBottom },
        ]}
      >
        {illustration && <View style={styles.illustration}>{illustration}</View>}
        <View style={[styles.heading, !!description && styles.describedHeading]}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {description ? <Text color="textSecondary">{description}</Text> : null}
        </View>
        {children}
      </ScrollView>
      {footer && <View style={[styles.content, styles.footer, { paddingBottom }]}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    // In the dark theme the surface alone does not stand out from a dimmed map.
    boxShadow: `0 0 0 1px ${colors.divider}`,
  },
  dialog: {
    maxWidth: 480,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  handleArea: { height: 28, alignItems: 'center', paddingTop: spacing.sm },
  handle: {
    width: 36,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
    opacity: 0.5,
  },
  content: { gap: spacing.sm, paddingHorizontal: 20 },
  illustration: { paddingBottom: spacing.xs },
  heading: { gap: spacing.xs, paddingBottom: spacing.xs },
  describedHeading: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
}));
