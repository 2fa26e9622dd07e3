// A browser scrolls the focused field clear of the keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as FormScrollView } from 'react-native';
