import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ContextType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, TextInput, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { WEEK_HOLDER_WIDTH } from '@/components/calendar';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Heading, Text } from '@/components/text';
import { InputContext } from '@/components/text-field';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useCovered } from '@/hooks/use-covered';
import { themedStyles } from '@/hooks/use-theme';
import { toasts } from '@/services/toasts';

import { SheetOverlayContext } from './sheet-overlay';

export interface SheetProps {
  title: string;
  text?: string;
  /** The last button's label, "Cancel" unless given. */
  closeLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

// The sheet's own input throws on blur in a browser, where it is not needed.
const SHEET_INPUT = {
  Input: Platform.OS === 'web' ? TextInput : BottomSheetTextInput,
} as ContextType<typeof InputContext>;

const SLIDE = { duration: 200 };

const useStyles = themedStyles((theme) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: theme.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    borderRadius: RADIUS.hero,
    overflow: 'hidden',
    backgroundColor: theme.page,
    boxShadow: theme.depth.raised,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: theme.hairline,
  },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
}));

function Handle() {
  return <View style={useStyles().handle} />;
}

/** The sheet covers toasts, so it repeats a failure that comes while it is open. */
function LatestFailure() {
  const { toast, serial } = useStore(toasts);
  const [serialAtOpening] = useState(serial);
  return serial > serialAtOpening && toast?.failure && <Notice kind="error" title={toast.text} />;
}

/** The modal around the sheet holds the focus, and closes on Escape and on Android's Back. */
export function FloatingSheet({ title, text, closeLabel, onClose, children }: SheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const overlay = use(SheetOverlayContext);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const top = insets.top + SPACE.lg;
  const bottom = insets.bottom + SPACE.sm;
  const marginHorizontal = Math.max(0, Math.min(SPACE.sm, (width - WEEK_HOLDER_WIDTH) / 2));
  // A modal would show above the PIN lock.
  if (useCovered()) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
        <View style={styles.column}>
          <BottomSheet
            detached
            enablePanDownToClose
            enableContentPanningGesture={false}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            topInset={top}
            bottomInset={bottom}
            maxDynamicContentSize={height - top - bottom}
            animationConfigs={SLIDE}
            keyboardBlurBehavior="restore"
            backgroundComponent={null}
            handleComponent={Handle}
            onClose={onClose}
            style={[styles.sheet, { marginHorizontal }]}
          >
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Column gap="xxs">
                <Heading>{title}</Heading>
                {text !== undefined && <Text tone="supporting">{text}</Text>}
              </Column>
              <InputContext value={SHEET_INPUT}>{children}</InputContext>
              <LatestFailure />
              <Button variant="plain" label={closeLabel ?? t('common.cancel')} onPress={onClose} />
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        {overlay}
      </GestureHandlerRootView>
    </Modal>
  );
}
