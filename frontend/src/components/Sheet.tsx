import BottomSheet, { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n';
import { createStylesHook, radii, spacing } from '../theme';

const ANIMATION_DURATION_MS = 250;
const TOP_MARGIN = spacing.xl;

/** A sheet stays open during a write, so that its result is always seen. */
function useIsDismissible(): boolean {
  return useIsMutating() === 0;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      pressBehavior={useIsDismissible() ? 'close' : 'none'}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={t('common.close')}
      style={[props.style, useStyles().backdrop]}
    />
  );
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

interface SheetProps<Value> {
  /** The sheet is open while this is neither null nor false. */
  value: Value | null | false;
  onClose: () => void;
  /** Renders a SheetContent. While the sheet slides out, it is called with the last value. */
  children: (value: Value) => ReactNode;
}

/** A bottom sheet. Use one for each screen, because iOS cannot present a modal while another is closing. */
export function Sheet<Value>({ value, onClose, children }: SheetProps<Value>): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [renderedValue, setRenderedValue] = useState<Value | null>(null);

  const isDismissible = useIsDismissible();
  function requestClose(): void {
    if (isDismissible) {
      onClose();
    }
  }

  const isOpen = value !== null && value !== false;
  if (isOpen && value !== renderedValue) {
    setRenderedValue(value);
  }

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.expand();
      return;
    }
    sheetRef.current?.close();
    // A timer, not the sheet's onClose: an interrupted animation must not leave the modal blocking the screen.
    const timer = setTimeout(() => setRenderedValue(null), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  if (renderedValue === null) {
    return null;
  }
  // The modal covers the tab bar, confines the screen reader to the sheet and receives Android's back button.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={requestClose}
      aria-label={t('common.dialog')}
    >
      <GestureHandlerRootView>
        {/* A screen reader taps the centre of a control, and a tall sheet covers the centre of the backdrop. */}
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={requestClose}
          style={[styles.closeArea, { top }]}
        />
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose={isDismissible}
          topInset={top + TOP_MARGIN}
          animationConfigs={{ duration: ANIMATION_DURATION_MS }}
          backdropComponent={Backdrop}
          backgroundComponent={null}
          handleComponent={Handle}
          onClose={onClose}
          style={styles.sheet}
        >
          <View onAccessibilityEscape={requestClose} style={[styles.content, !isOpen && styles.closing]}>
            {children(renderedValue)}
          </View>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  closeArea: { position: 'absolute', left: 0, right: 0, zIndex: 1, height: TOP_MARGIN },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, backgroundColor: colors.surface },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.round,
    opacity: 0.45,
    backgroundColor: colors.inputBorder,
  },
  content: { flex: 1 },
  closing: { pointerEvents: 'none' },
}));
