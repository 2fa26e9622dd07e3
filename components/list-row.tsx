import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE, type HueName, type IconName } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Icon, IconTile } from './icon';
import { Column } from './layout';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  option: {
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.panel,
  },
  recommended: { backgroundColor: theme.hues.action.wash },
  track: { width: 48, padding: 3, borderRadius: RADIUS.round, backgroundColor: theme.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: theme.hues.action.ink },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: theme.panel },
}));

interface ListRowProps extends TappableProps {
  title: string;
  note?: string;
  icon?: IconName;
  hue?: HueName;
  /** Takes the place of the icon tile. */
  leading?: ReactNode;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
}

/** A tappable line inside a card. */
export function ListRow({
  title,
  note,
  icon,
  hue,
  leading,
  trailing,
  style,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  return (
    <Tappable {...props} style={[styles.row, style]}>
      {leading ?? (icon && <IconTile name={icon} hue={hue} />)}
      <Column fill>
        <Text variant="strong">{title}</Text>
        {note !== undefined && (
          <Text variant="note" tone="supporting">
            {note}
          </Text>
        )}
      </Column>
      {trailing ?? <Icon name="chevron-forward" tone="supporting" size={18} />}
    </Tappable>
  );
}

/** A row that stands as its own card, as in a sheet. */
export function OptionCard({ recommended, ...props }: ListRowProps & { recommended?: boolean }) {
  const styles = useStyles();
  return <ListRow {...props} style={[styles.option, recommended && styles.recommended]} />;
}

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the target is far larger than its drawing. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      aria-label={props.title}
      accessibilityHint={props.note}
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}
