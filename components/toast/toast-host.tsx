import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Snackbar } from 'react-native-snackbar';
import { useStore } from 'zustand';

import { SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { hideToast, TOAST_MS, toasts } from '@/services/toasts';

export function ToastHost() {
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();

  const { toast } = useStore(toasts);

  useEffect(() => {
    if (!toast) return Snackbar.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.text);
    Snackbar.show({
      text: toast.text,
      duration: TOAST_MS,
      numberOfLines: 3,
      marginBottom: SIZE.tabBar + bottom,
      backgroundColor: theme.text.main,
      textColor: theme.page,
      action: toast.action && {
        text: toast.action.label,
        textColor: theme.hues.action.wash,
        onPress: toast.action.onPress,
      },
    });
    const timer = setTimeout(hideToast, TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast, theme, bottom]);
  return null;
}
