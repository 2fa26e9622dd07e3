import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MOTION, SIZE } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch },
  pressed: { opacity: 0.75 },
  shrunk: { transform: [{ scale: MOTION.pressedScale }] },
  disabled: { opacity: 0.45 },
});

/** The base of every control: large enough for a thumb, and it shows that it was pressed. */
export function Tappable({ role = 'button', style, onPress, ...props }: TappableProps) {
  const still = useReducedMotion();
  // In a browser, Pressable answers the space bar only for buttons.
  const keys = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || props.disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      {...props}
      {...keys}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !still && styles.shrunk,
        props.disabled && styles.disabled,
      ]}
    />
  );
}
