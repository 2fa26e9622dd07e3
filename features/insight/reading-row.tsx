import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { Icon, IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';

import type { Reading } from './reading-text';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  tags: { marginTop: SPACE.xxs },
});

interface Props {
  reading: Reading;
  /** What a tap does, for a screen reader. */
  hint: string;
  onPress: () => void;
}

export function ReadingRow({ reading, hint, onPress }: Props) {
  const { a, b, headline, evidence, timing, strength } = reading;
  return (
    <Tappable accessibilityHint={hint} onPress={onPress} style={styles.row}>
      <Column fill gap="xxs">
        <Text variant="strong">{headline}</Text>
        <Text variant="note" tone="supporting">
          {evidence}
        </Text>
        <Row wrap gap="xxs" style={styles.tags}>
          <IconTile name={a.icon} hue={a.hue} size={26} />
          <IconTile name={b.icon} hue={b.hue} size={26} />
          <Badge hue="slate" label={timing} />
          <Badge hue="slate" label={strength} />
        </Row>
      </Column>
      <Icon name="chevron-forward" tone="supporting" size={18} />
    </Tappable>
  );
}
