import { StyleSheet, type ViewProps } from 'react-native';

import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Tappable, type TappableProps } from '@/components/tappable';
import { Text } from '@/components/text';
import { RADIUS, SPACE, type HueName, type IconName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { useNarrow } from './use-narrow';

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  pill: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.xxs,
    borderRadius: RADIUS.pill,
  },
});

export function PillRow(props: ViewProps) {
  return <Row {...props} gap={useNarrow() ? 'xxs' : 'xs'} style={styles.row} />;
}

interface PillProps extends TappableProps {
  text: string;
  icon?: IconName;
  hue: HueName;
  look: 'neutral' | 'washed' | 'filled';
}

export function Pill({ text, icon, hue, look, ...props }: PillProps) {
  const { hues, inset } = useTheme();
  const narrow = useNarrow();
  const backgroundColor = { neutral: inset, washed: hues[hue].wash, filled: hues[hue].ink }[look];
  const tone = ({ neutral: 'supporting', washed: hue, filled: 'onInk' } as const)[look];
  return (
    <Tappable {...props} style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text variant="label" tone={tone} centered maxFontSizeMultiplier={narrow ? 1.2 : 1.5}>
        {text}
      </Text>
    </Tappable>
  );
}
