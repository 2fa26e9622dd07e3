import { StyleSheet } from 'react-native';

import { SPACE, type HueName, type IconName } from '@/constants/theme';

import { Button } from './button';
import { Inset } from './card';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Heading, Text } from './text';

interface Props {
  title: string;
  text?: string;
  action?: { label: string; onPress: () => void };
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start' },
  notice: { paddingVertical: SPACE.sm },
});

/** Stands where content would be, and says what to do next. */
export function EmptyState({ title, text, action }: Props) {
  return (
    <Inset>
      <Heading variant="strong">{title}</Heading>
      {text !== undefined && (
        <Text variant="note" tone="supporting">
          {text}
        </Text>
      )}
      {action && <Button compact {...action} style={styles.action} />}
    </Inset>
  );
}

const KINDS = {
  info: { hue: 'action', icon: 'information-circle' },
  caution: { hue: 'caution', icon: 'warning' },
  offline: { hue: 'caution', icon: 'cloud-offline' },
  error: { hue: 'error', icon: 'alert-circle' },
} satisfies Record<string, { hue: HueName; icon: IconName }>;

/** A message that screen readers announce as it appears. */
export function Notice({
  kind = 'info',
  title,
  text,
  action,
}: Props & { kind?: keyof typeof KINDS }) {
  const { hue, icon } = KINDS[kind];
  return (
    <Inset
      hue={hue}
      role={kind === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={styles.notice}
    >
      <Row gap="sm">
        <Icon name={icon} tone={hue} />
        <Column fill>
          <Text variant="label" tone={hue}>
            {title}
          </Text>
          {text !== undefined && <Text variant="note">{text}</Text>}
        </Column>
      </Row>
      {action && <Button compact hue={hue} {...action} style={styles.action} />}
    </Inset>
  );
}
