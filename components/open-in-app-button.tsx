import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from './button';

/** In a phone's browser, hands an emailed link on to the installed app. */
export function OpenInAppButton({ path }: { path: string }) {
  const { t } = useTranslation();
  if (Platform.OS !== 'web' || !/android|iphone|ipad/i.test(navigator.userAgent)) return null;
  return (
    <Button
      variant="soft"
      label={t('signIn.verify.openApp')}
      onPress={() => openURL(`${Constants.expoConfig?.scheme}://${path}`)}
    />
  );
}
