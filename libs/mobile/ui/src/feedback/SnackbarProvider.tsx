import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from '../controls';
import { sizes, spacing } from '../theme';
import { Snackbar } from './Snackbar';

const SNACKBAR_TIMEOUT_MS = 5000;

/** Replaces the current snackbar. The returned function hides this one, if it is still shown. */
type ShowSnackbar = (message: string, action?: Action) => () => void;

interface SnackbarContent {
  id: number;
  message: string;
  action?: Action;
}

const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);
const SnackbarHeightContext = createContext(0);
const RegisterBottomBarContext = createContext<(() => () => void) | null>(null);

export function useShowSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(ShowSnackbarContext);
  if (showSnackbar === null) {
    throw new Error('useShowSnackbar requires a SnackbarProvider');
  }
  return showSnackbar;
}

/** Zero while none is shown. Floating controls use it to stay above the snackbar. */
export function useSnackbarHeight(): number {
  return useContext(SnackbarHeightContext);
}

/** Keeps the snackbar above the caller, a bottom bar, while `isBarVisible`. */
export function useSnackbarClearance(isBarVisible: boolean): void {
  const registerBottomBar = useContext(RegisterBottomBarContext);

  useEffect(
    () => (isBarVisible ? registerBottomBar?.() : undefined),
    [isBarVisible, registerBottomBar],
  );
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [content, setContent] = useState<SnackbarContent | null>(null);
  const [height, setHeight] = useState<number>(sizes.snackbar);
  const [bottomBarCount, setBottomBarCount] = useState(0);
  const lastId = useRef(0);
  const barHeight = bottomBarCount > 0 ? sizes.tabBar : 0;

  const registerBottomBar = useCallback(() => {
    setBottomBarCount((count) => count + 1);
    return () => setBottomBarCount((count) => count - 1);
  }, []);

  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    lastId.current += 1;
    const id = lastId.current;
    setContent({ id, message, action });
    return () => setContent((current) => (current?.id === id ? null : current));
  }, []);

  useEffect(() => {
    if (content === null) {
      return undefined;
    }
    const timer = setTimeout(() => setContent(null), SNACKBAR_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <RegisterBottomBarContext value={registerBottomBar}>
        <SnackbarHeightContext value={content ? height : 0}>{children}</SnackbarHeightContext>
      </RegisterBottomBarContext>
      {content && (
        <View
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
          style={[styles.host, { bottom: insets.bottom + barHeight + spacing.md }]}
        >
          <Snackbar
            key={content.id}
            message={content.message}
            action={content.action}
            onDismiss={() => setContent(null)}
          />
        </View>
      )}
    </ShowSnackbarContext>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
