import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  colorOf,
  RADIUS,
  SIZE,
  SPACE,
  type HueName,
  type IconName,
  type Tone,
} from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

interface ButtonProps extends TappableProps {
  label: string;
  icon?: IconName;
  variant?: 'filled' | 'soft' | 'plain';
  hue?: HueName;
  /** A pill as wide as its label. */
  compact?: boolean;
  busy?: boolean;
}

const styles = StyleSheet.create({
  centered: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  full: {
    minHeight: SIZE.control,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  compact: { borderRadius: RADIUS.round, paddingHorizontal: 14, maxWidth: '100%' },
  square: { borderRadius: RADIUS.pill },
});

export function Button({
  label,
  icon,
  variant = 'filled',
  hue = 'action',
  compact,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const theme = useTheme();
  const tone = variant === 'filled' ? 'onInk' : hue;
  const backgroundColor = {
    filled: theme.hues[hue].ink,
    soft: theme.hues[hue].wash,
    plain: undefined,
  }[variant];
  return (
    <Tappable
      aria-label={label}
      {...props}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.centered, compact ? styles.compact : styles.full, { backgroundColor }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colorOf(theme, tone)} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} centered>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends TappableProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  /** Without the raised square, for use inside a card. */
  plain?: boolean;
}

export function IconButton({
  label,
  icon,
  tone = 'action',
  plain,
  style,
  ...props
}: IconButtonProps) {
  const { panel, depth } = useTheme();
  return (
    <Tappable
      {...props}
      aria-label={label}
      style={[
        styles.centered,
        styles.square,
        !plain && { backgroundColor: panel, boxShadow: depth.resting },
        style,
      ]}
    >
      <Icon name={icon} tone={tone} size={21} />
    </Tappable>
  );
}
