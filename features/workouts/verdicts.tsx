import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';

import type { Verdict } from './verdict-text';

const styles = StyleSheet.create({ tile: { alignSelf: 'flex-start', marginTop: 2 } });

export function Verdicts({
  verdicts,
  small,
}: {
  verdicts: readonly (Verdict | null)[];
  small?: boolean;
}) {
  return verdicts
    .filter((verdict) => verdict !== null)
    .map(({ icon, hue, title, note }) => (
      <Row key={title} gap={small ? 'xs' : 'sm'}>
        <Column style={styles.tile}>
          <IconTile name={icon} hue={hue} size={small ? 30 : 36} />
        </Column>
        <Column fill>
          <Text variant={small ? 'label' : 'strong'}>{title}</Text>
          {note !== undefined && (
            <Text variant={small ? 'small' : 'note'} tone="supporting">
              {note}
            </Text>
          )}
        </Column>
      </Row>
    ));
}
