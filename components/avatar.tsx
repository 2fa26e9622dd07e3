import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Text } from './text';

const useStyles = themedStyles((theme) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: theme.panel,
    backgroundColor: theme.hues.action.ink,
  },
}));

const initialsOf = (name: string) =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

export function Avatar({ name, size = 52 }: { name: string; size?: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text variant={size < 52 ? 'strong' : 'value'} tone="onInk" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
