import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { HueName, IconName } from '@/constants/theme';

import { IconTile } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

const styles = StyleSheet.create({ prose: { alignItems: 'flex-start' } });

interface Props {
  title: string;
  note: string;
  icon: IconName;
  hue?: HueName;
  /** The note is a sentence or more, so the icon is smaller and stays beside the title. */
  prose?: boolean;
  trailing?: ReactNode;
}

/** Looks like a `ListRow`, but only tells. */
export function FactRow({ title, note, icon, hue, prose, trailing }: Props) {
  return (
    <Row gap="sm" style={prose && styles.prose}>
      <IconTile name={icon} hue={hue} size={prose ? 36 : undefined} />
      <Column fill>
        <Text variant={prose ? 'label' : 'strong'}>{title}</Text>
        <Text variant="note" tone="supporting">
          {note}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
