import type { ReactNode } from 'react';

import type { HueName, IconName } from '@/constants/theme';

import { IconTile } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props {
  title: string;
  note: string;
  icon: IconName;
  hue?: HueName;
  trailing?: ReactNode;
}

/** Looks like a `ListRow`, but only tells. */
export function FactRow({ title, note, icon, hue, trailing }: Props) {
  return (
    <Row gap="sm">
      <IconTile name={icon} hue={hue} />
      <Column fill>
        <Text variant="strong">{title}</Text>
        <Text variant="note" tone="supporting">
          {note}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
