import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '@/hooks/useBackHandler';
import { registerOpenSheet } from '@/store/openSheets';
import { createThemedStyles, SIZE, SPACE } from '@/theme';
import { AppText } from './AppText';
import { DiscardDialog } from './DiscardDialog';

export const IsInSheetContext = createContext(false);

interface SheetProps extends PropsWithChildren {
  title?: string;
  /** Shown beside the title, e.g. a count or a Done button. */
  titleAccessory?: ReactNode;
  /** Asks before a dismissal discards typed text. */
  hasUnsavedInput?: boolean;
  /** The user dismissed the sheet; the caller unmounts it. */
  onClose(): void;
}

const ANIMATION = { duration: 240 };

/**
 * A bottom sheet that opens when mounted and closes when unmounted. It fits its content, which
 * scrolls. The content renders in a portal, so keep an input's state in a child component.
 */
export function Sheet({
  title,
  titleAccessory,
  hasUnsavedInput,
  onClose,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  // The gap is not part of topInset: after a rotation, the library does not move a sheet to offset 0.
  const maximumHeight = window.height - insets.top - SPACE.lg;

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // A modal that unmounts before its opening animation starts would stay in the portal.
    return () => modal?.dismiss();
  }, []);

  const [isDiscardPending, setIsDiscardPending] = useState(false);
  const requestClose = hasUnsavedInput
    ? () => setIsDiscardPending(true)
    : onClose;
  useBackHandler(true, requestClose);

  const handleCloseRequest = useEffectEvent(requestClose);
  useEffect(
    () => registerOpenSheet({ requestClose: () => handleCloseRequest() }),
    [],
  );

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessibilityLabel="Close sheet"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={hasUnsavedInput ? 0 : 'close'}
        onPress={hasUnsavedInput ? () => setIsDiscardPending(true) : undefined}
        style={[backdropProps.style, styles.backdrop]}
      />
    ),
    [hasUnsavedInput, styles],
  );

  function handleDismiss() {
    // onDismiss also fires after an unmount, when the caller may have opened another sheet.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <>
      <BottomSheetModal
        ref={modalRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        stackBehavior="push"
        keyboardBlurBehavior="restore"
        enableBlurKeyboardOnGesture
        animationConfigs={ANIMATION}
        topInset={insets.top}
        maxDynamicContentSize={maximumHeight}
        style={{
          marginHorizontal: Math.max(
            0,
            (window.width - SIZE.readableWidth) / 2,
          ),
        }}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        backdropComponent={renderBackdrop}
        enablePanDownToClose={!hasUnsavedInput}
        onDismiss={handleDismiss}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={requestClose}
            style={[
              styles.content,
              { paddingBottom: insets.bottom + SPACE.lg },
            ]}
          >
            {title !== undefined && (
              <View style={styles.titleRow}>
                <AppText
                  role="heading"
                  variant="title"
                  numberOfLines={2}
                  style={styles.title}
                >
                  {title}
                </AppText>
                {titleAccessory}
              </View>
            )}
            <IsInSheetContext value>{children}</IsInSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheetModal>
      {isDiscardPending && (
        <DiscardDialog
          onDiscard={onClose}
          onClose={() => setIsDiscardPending(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  backdrop: { backgroundColor: palette.scrim },
  background: {
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    // In the dark theme, the scrim alone does not set the sheet apart.
    boxShadow: `0 0 0 1px ${palette.border}`,
    backgroundColor: palette.background,
  },
  handle: { width: 36, backgroundColor: palette.switchTrack },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  titleRow: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  title: { flex: 1 },
}));
