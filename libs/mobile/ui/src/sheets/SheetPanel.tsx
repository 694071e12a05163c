import type { ReactElement, ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
  children: ReactNode;
}

export function SheetPanel({
  title,
  description,
  illustration,
  isVisible,
  onClose,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { dragOffset, dragHandlers } = useDragToClose(isVisible, onClose);

  return (
    <Animated.View
      style={[
        styles.panel,
        { marginTop: top + spacing.xl, transform: [{ translateY: dragOffset }] },
      ]}
    >
      <View style={styles.handleArea} {...dragHandlers}>
        <View style={styles.handle} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: Math.max(bottom, spacing.lg) + spacing.xs },
        ]}
      >
        {illustration && <View style={styles.illustration}>{illustration}</View>}
        <View style={styles.heading}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {description ? <Text color="textSecondary">{description}</Text> : null}
        </View>
        {children}
      </ScrollView>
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
}));
