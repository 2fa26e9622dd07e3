import type { CSSProperties } from 'react';
import { Platform, type ViewStyle } from 'react-native';

/** CSS for a browser, and nothing on a phone. */
export const browserStyle = (style: CSSProperties): ViewStyle =>
  Platform.OS === 'web' ? (style as ViewStyle) : {};
