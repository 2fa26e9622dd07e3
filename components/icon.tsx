import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { colorOf, RADIUS, SIZE, type HueName, type IconName, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Icons decorate: the control around one carries the name. */
export function Icon({
  name,
  tone = 'main',
  size = 20,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  return <Ionicons aria-hidden name={name} size={size} color={colorOf(useTheme(), tone)} />;
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.tile, alignItems: 'center', justifyContent: 'center' },
});

export function IconTile({
  name,
  hue = 'action',
  size = SIZE.touch,
}: {
  name: IconName;
  hue?: HueName;
  size?: number;
}) {
  const { wash } = useTheme().hues[hue];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: wash }]}>
      <Icon name={name} tone={hue} size={size / 2} />
    </View>
  );
}
