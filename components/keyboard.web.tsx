import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { browserStyle } from '@/constants/browser-style';

// A browser scrolls the focused field clear of the keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';

// As a flex box, the scroller would lay all of the page out again at any change within it.
const styles = StyleSheet.create({
  scroller: browserStyle({ display: 'block' }),
  content: { minHeight: '100%' },
});

export function FormScrollView({ style, contentContainerStyle, ...props }: ScrollViewProps) {
  return (
    <ScrollView
      {...props}
      style={[styles.scroller, style]}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}
