import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, RADIUS, SPACING, TRANSITION_MS } from '@/theme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { useOverlay, type RenderOverlay, type ShowOverlay } from './OverlayProvider';

const ANIMATION_CONFIG = { duration: TRANSITION_MS };

const CancelContext = createContext<() => void>(() => {});

/** Like `useOverlay`, with the content inside a bottom sheet. */
export function useSheet(): ShowOverlay {
  const showOverlay = useOverlay();
  return useCallback(
    <Result,>(render: RenderOverlay<Result>) =>
      showOverlay<Result>((close) => <Sheet render={render} onClosed={close} />),
    [showOverlay],
  );
}

interface SheetProps<Result> {
  render: RenderOverlay<Result>;
  onClosed: (result?: Result) => void;
}

function Sheet<Result>({ render, onClosed }: SheetProps<Result>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [closing, setClosing] = useState<{ result?: Result } | null>(null);

  // A timer ends the closing, because a touch can interrupt the animation before its onClose event.
  useEffect(() => {
    if (!closing) return;
    sheetRef.current?.close();
    const timer = setTimeout(() => onClosed(closing.result), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [closing, onClosed]);

  return (
    <BottomSheet
      ref={sheetRef}
      enablePanDownToClose
      // By default the sheet is a single accessibility element that hides its content.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      topInset={insets.top + SPACING.xxl}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={() => onClosed(closing?.result)}
    >
      <BottomSheetScrollView>
        <View
          collapsable={false}
          onAccessibilityEscape={() => setClosing({})}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
        >
          <CancelContext value={() => setClosing({})}>
            {render((result) => setClosing({ result }))}
          </CancelContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

export function SheetHeader({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string;
}): ReactElement {
  const styles = useStyles();
  const cancelSheet = use(CancelContext);
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <Column fill>
        <AppText role="heading" variant="subtitle" numberOfLines={6}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      <View style={styles.closeButton}>
        <IconButton icon="close" label={t('common.close')} onPress={cancelSheet} />
      </View>
    </Row>
  );
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityLabel={t('common.dismiss')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
  closeButton: { marginTop: -SPACING.sm, marginBottom: -SPACING.sm, marginRight: -SPACING.md },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 44,
    height: 5,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
}));
