import { StyleSheet } from 'react-native';

import type { HueName, IconName } from '@/constants/theme';

import { IconTile } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

const styles = StyleSheet.create({ point: { alignItems: 'flex-start' } });

interface Props {
  title: string;
  note: string;
  icon: IconName;
  hue: HueName;
}

/** One of a few things that a card explains: a small icon, a line, and a sentence or two. */
export function Point({ title, note, icon, hue }: Props) {
  return (
    <Row gap="sm" style={styles.point}>
      <IconTile name={icon} hue={hue} size={36} />
      <Column fill>
        <Text variant="label">{title}</Text>
        <Text variant="note" tone="supporting">
          {note}
        </Text>
      </Column>
    </Row>
  );
}
