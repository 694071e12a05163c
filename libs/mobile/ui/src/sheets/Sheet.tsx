import { useContext, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Dimensions,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenFocusContext, useScreenLayout } from '../layout';
import { durations, useColors } from '../theme';
import { SheetPanel, type SheetHeading } from './SheetPanel';
import { useSheetLock } from './useSheetLock';

export interface SheetVisibility {
  isVisible: boolean;
  onClose: () => void;
}

/** Closes the sheet, and runs `nextAction` once it is gone. */
export type CloseSheet = (nextAction?: () => void) => void;

interface SheetProps extends SheetVisibility, SheetHeading {
  /** Stays in view below the scrolling content. */
  renderFooter?: (closeSheet: CloseSheet) => ReactNode;
  children: (closeSheet: CloseSheet) => ReactNode;
}

/**
 * The app's only modal. iOS presents no picker, screen or other sheet while one is closing, so start
 * those through `closeSheet`, and keep the sheet mounted until then.
 */
export function Sheet({
  isVisible,
  onClose,
  renderFooter,
  children,
  ...heading
}: SheetProps): ReactElement {
  const colors = useColors();
  const { isTablet } = useScreenLayout();
  const { width, height } = useWindowDimensions();
  // The animation library reads a duration of 0 as its default of one second.
  const durationMs = useReducedMotion() ? 1 : durations.medium;
  const [isOpening, setIsOpening] = useState(false);
  const pendingAction = useRef<(() => void) | undefined>(undefined);
  const isScreenFocused = useContext(ScreenFocusContext);
  const { canOpen, acquireLock, releaseLock } = useSheetLock(isScreenFocused);

  useEffect(() => {
    if (isVisible && !isScreenFocused) {
      onClose();
    }
  }, [isVisible, isScreenFocused, onClose]);

  function closeSheet(nextAction?: () => void): void {
    pendingAction.current = nextAction;
    onClose();
  }

  function handleOpening(): void {
    setIsOpening(true);
    acquireLock();
    Keyboard.dismiss();
  }

  function handleDismissal(): void {
    releaseLock();
    const action = pendingAction.current;
    pendingAction.current = undefined;
    action?.();
  }

  // On iOS, `onModalHide` fires before the view controller has been dismissed.
  const dismissalHandler =
    Platform.OS === 'ios' ? { onDismiss: handleDismissal } : { onModalHide: handleDismissal };

  return (
    <Modal
      aria-label={heading.title}
      isVisible={isVisible && canOpen}
      animationIn={isTablet ? 'fadeIn' : 'slideInUp'}
      animationOut={isTablet ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.45}
      // The default backdrop reads `element.ref`, which React 19 reports as an error.
      customBackdrop={
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
      }
      deviceWidth={width}
      // Before Android 15 the window excludes the system bars, which the backdrop must cover.
      deviceHeight={Math.max(height, Dimensions.get('screen').height)}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      // With the native driver, the panel would otherwise flash after it has slid out.
      hideModalContentWhileAnimating
      onAccessibilityEscape={onClose}
      onBackButtonPress={onClose}
      onModalShow={() => setIsOpening(false)}
      onModalWillShow={handleOpening}
      style={styles.modal}
      {...dismissalHandler}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, isTablet && styles.centered]}
      >
        <SheetPanel
          isVisible={isVisible}
          onClose={onClose}
          footer={renderFooter?.(closeSheet)}
          {...heading}
        >
          {children(closeSheet)}
        </SheetPanel>
      </KeyboardAvoidingView>
      {/* Absorbs the second tap of a double tap, which would press a control that slides past. */}
      {isOpening && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center' },
});
