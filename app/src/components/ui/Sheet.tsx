import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { createStyleHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const TOP_MARGIN = 24;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Disables the swipe, the backdrop and the back button, so that only Close discards typed text. */
  hasUnsavedInput?: boolean;
  /** Keeps the height constant while the content changes, such as during a search. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  hasUnsavedInput = false,
  isFullHeight = false,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - TOP_MARGIN;
  const modalRef = useRef<BottomSheetModal>(null);

  useBackButton(() => {
    if (!hasUnsavedInput) onClose();
  });
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function handleDismiss() {
    // An unmounted sheet also reports its dismissal, by when `onClose` could close its successor.
    if (modalRef.current) onClose();
  }

  function renderBackdrop(props: BottomSheetBackdropProps) {
    const pressBehavior = hasUnsavedInput ? 'none' : 'close';
    return (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={pressBehavior}
      />
    );
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      enablePanDownToClose={!hasUnsavedInput}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? [maxHeight] : undefined}
      maxDynamicContentSize={maxHeight}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + 16 }]}
        >
          <View style={styles.header}>
            <AppText role="heading" size={20} weight="semibold" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: { borderRadius: RADII.sheet, backgroundColor: colors.surface },
  handle: { paddingBottom: 0 },
  handleIndicator: { width: 40, backgroundColor: colors.disabled },
  content: { gap: 12, paddingHorizontal: 20 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
}));
