import { Platform, type ViewStyle } from 'react-native';

/** For what changes while scrubbing, so that a browser does not paint the lines again with it. */
export const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } }) as
  ViewStyle | undefined;
