import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { RADIUS, SIZE, TYPE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { hideToast, TOAST_MS, toasts } from '@/services/toasts';

import { Text } from '@/components/text';

const styles = StyleSheet.create({
  aboveTabs: { bottom: SIZE.tabBar },
  bar: { borderRadius: RADIUS.pill },
  action: { minHeight: SIZE.touch },
});

export function ToastHost() {
  const theme = useTheme();
  const { toast, serial } = useStore(toasts);
  if (!toast) return null;
  return (
    <Snackbar
      key={serial}
      visible
      role="status"
      duration={TOAST_MS}
      onDismiss={hideToast}
      action={
        toast.action && {
          ...toast.action,
          textColor: theme.hues.action.wash,
          labelStyle: TYPE.label,
          contentStyle: styles.action,
        }
      }
      theme={{ animation: { scale: 0 } }}
      wrapperStyle={styles.aboveTabs}
      style={[styles.bar, { backgroundColor: theme.text.main }]}
    >
      <Text variant="note" tone="onInk">
        {toast.text}
      </Text>
    </Snackbar>
  );
}
