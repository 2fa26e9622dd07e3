import { requireOptionalNativeModule } from 'expo';

/** Asks the native module itself, since importing its library throws in a build that lacks it. */
export const passkeysSupported = (): boolean =>
  requireOptionalNativeModule<{ isSupported: () => boolean }>(
    'ReactNativePasskeys',
  )?.isSupported() ?? false;
