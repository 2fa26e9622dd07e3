import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Card } from './card';
import { Column } from './layout';
import { Heading } from './text';

const styles = StyleSheet.create({
  title: { marginLeft: SPACE.xxs, marginTop: SPACE.xxs },
  rows: { gap: SPACE.md },
});

/** A card of related rows under a small heading. */
export function RowGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="xs">
      <Heading variant="kicker" tone="supporting" style={styles.title}>
        {title}
      </Heading>
      <Card style={styles.rows}>{children}</Card>
    </Column>
  );
}
