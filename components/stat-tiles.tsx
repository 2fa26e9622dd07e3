import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { Text } from './text';

export interface Stat {
  name: string;
  value: string;
  note?: string;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexBasis: 104, padding: 14, gap: 2 },
});

/** Two or three equal cards, which wrap on a narrow screen rather than cut a figure. */
export function StatTiles({ stats }: { stats: readonly Stat[] }) {
  return (
    <View style={styles.tiles}>
      {stats.map(({ name, value, note }) => (
        <Card
          key={name}
          accessible
          role="group"
          aria-label={[name, value, note].filter(Boolean).join(', ')}
          style={styles.tile}
        >
          <Text variant="small" tone="supporting">
            {name}
          </Text>
          <Text variant="value">{value}</Text>
          {note !== undefined && (
            <Text variant="small" tone="quiet">
              {note}
            </Text>
          )}
        </Card>
      ))}
    </View>
  );
}
