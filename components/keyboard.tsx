export {
  KeyboardAwareScrollView as FormScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';
