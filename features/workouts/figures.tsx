import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout';
import type { Stat } from '@/components/stat-tiles';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start', columnGap: SPACE.sm },
  figure: { flexGrow: 1, maxWidth: '100%' },
});

export interface Figure extends Stat {
  /** The value is words that say so. */
  missing?: boolean;
}

/** Named figures side by side inside a card. They wrap rather than cut one short. */
export function Figures({ figures, large }: { figures: readonly Figure[]; large?: boolean }) {
  return (
    <Row wrap style={styles.figures}>
      {figures.map(({ name, value, note, missing }) => (
        <Column
          key={name}
          accessible
          role="group"
          aria-label={[name, value, note].filter(Boolean).join(', ')}
          style={styles.figure}
        >
          <Text variant="small" tone="supporting">
            {name}
          </Text>
          {missing ? (
            <Text tone="supporting">{value}</Text>
          ) : (
            <Text variant={large ? 'value' : 'strong'}>{value}</Text>
          )}
          {note !== undefined && (
            <Text variant="small" tone="supporting">
              {note}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}
