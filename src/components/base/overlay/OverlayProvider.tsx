import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/** `close()` without a result means that the user cancelled. */
export type RenderOverlay<Result> = (close: (result?: Result) => void) => ReactElement;

export type ShowOverlay = <Result>(render: RenderOverlay<Result>) => Promise<Result | undefined>;

interface Overlay {
  content: ReactElement;
  /** Set once the overlay is closing. */
  resolveResult?: () => void;
}

const OverlayContext = createContext<ShowOverlay | null>(null);

/**
 * Returns a function that shows a sheet, dialog or full-screen view and resolves with its result
 * after dismissal, when it is safe to navigate or to present something else.
 */
export function useOverlay(): ShowOverlay {
  const showOverlay = use(OverlayContext);
  if (!showOverlay) throw new Error('useOverlay requires an OverlayProvider ancestor');
  return showOverlay;
}

/** Owns the app's only Modal, because iOS presents one modal at a time. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const cancelRef = useRef<(() => void) | null>(null);

  const showOverlay = useCallback(
    <Result,>(render: RenderOverlay<Result>) =>
      new Promise<Result | undefined>((resolve) => {
        // A double tap asks twice; the second request is cancelled.
        if (cancelRef.current) return resolve(undefined);
        const content = render(close);
        function close(result?: Result): void {
          if (cancelRef.current !== close) return;
          setOverlay((current) =>
            current?.resolveResult ? current : { content, resolveResult: () => resolve(result) },
          );
        }
        Keyboard.dismiss();
        cancelRef.current = close;
        setOverlay({ content });
      }),
    [],
  );

  const resolveResult = overlay?.resolveResult;
  const handleDismiss = useCallback(() => {
    if (!resolveResult) return;
    cancelRef.current = null;
    resolveResult();
  }, [resolveResult]);

  // Android's Modal closes at once and has no onDismiss event.
  useEffect(() => {
    if (Platform.OS === 'android') handleDismiss();
  }, [handleDismiss]);

  return (
    <OverlayContext value={showOverlay}>
      {children}
      <Modal
        aria-label={t('common.dialog')}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        visible={overlay !== null && !resolveResult}
        onRequestClose={() => cancelRef.current?.()}
        onDismiss={handleDismiss}
      >
        <GestureHandlerRootView style={styles.root}>{overlay?.content}</GestureHandlerRootView>
      </Modal>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
