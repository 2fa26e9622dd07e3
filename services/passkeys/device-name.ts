import { Platform } from 'react-native';

import { i18n } from '@/services/i18n';

export function deviceName(): string {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  return i18n.t('passkeys.devices.android');
}
