import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { useServices } from '@/hooks/use-services';
import { themedStyles } from '@/hooks/use-theme';
import { hideToast } from '@/services/toasts';

const useStyles = themedStyles((theme) => ({
  veil: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.page,
  },
}));

/** A phone shows an app's last frame in its switcher, and again on return until the lock is drawn. */
export function PrivacyVeil() {
  const styles = useStyles();
  const { presence } = useServices();
  const [inForeground, setInForeground] = useState(true);
  useEffect(() => presence.onForeground(setInForeground), [presence]);
  useEffect(() => {
    // The platform draws a toast above all of the app's views.
    if (!inForeground) hideToast();
  }, [inForeground]);
  if (inForeground) return null;
  return (
    <View testID="privacy-veil" style={styles.veil}>
      <Icon name="lock-closed" tone="action" size={44} />
    </View>
  );
}
