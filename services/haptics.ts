import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function tick(): void {
  // A phone without a motor rejects, and that is nothing to tell the person about.
  if (Platform.OS !== 'web') selectionAsync().catch(() => undefined);
}
