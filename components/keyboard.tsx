import type { ComponentType, Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Keeps the focused field above the keyboard. It is typed as what the browser's twin offers too. */
export const FormScrollView = KeyboardAwareScrollView as ComponentType<
  ScrollViewProps & { bottomOffset?: number; ref?: Ref<ScrollView> }
>;
