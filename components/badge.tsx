import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, type HueName, type IconName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADIUS.round,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xxs,
    maxWidth: '100%',
  },
});

export function Badge({
  label,
  icon,
  hue = 'action',
}: {
  label: string;
  icon?: IconName;
  hue?: HueName;
}) {
  const { wash } = useTheme().hues[hue];
  return (
    <Row gap="xxs" style={[styles.badge, { backgroundColor: wash }]}>
      {icon && <Icon name={icon} tone={hue} size={13} />}
      <Text variant="small" tone={hue}>
        {label}
      </Text>
    </Row>
  );
}
