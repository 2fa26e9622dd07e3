import { RADIUS, SPACE, type HueName, type IconName } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Row } from './layout';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

const useStyles = themedStyles((theme) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: theme.hairline,
    backgroundColor: theme.inset,
  },
  equal: { flexGrow: 1 },
}));

interface ChipProps extends TappableProps {
  label: string;
  icon?: IconName;
  hue?: HueName;
  /** Given, the chip is a checkbox (or the radio that `role` says); left out, it is a button. */
  selected?: boolean;
}

export function Chip({ label, icon, hue = 'action', selected, style, ...props }: ChipProps) {
  const styles = useStyles();
  const { ink, wash } = useTheme().hues[hue];
  const tone = selected ? hue : 'supporting';
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={selected}
      {...props}
      style={[styles.chip, selected && { backgroundColor: wash, borderColor: ink }, style]}
    >
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <Text variant="label" tone={tone} centered>
        {label}
      </Text>
    </Tappable>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
  /** What a screen reader says, where the label is an abbreviation. */
  spoken?: string;
  icon?: IconName;
}

export interface ChoiceChipsProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  hue?: HueName;
}

/** One of a few: a row of pills that share its width, and wrap when they cannot. */
export function ChoiceChips<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  hue,
}: ChoiceChipsProps<Value>) {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          role="radio"
          label={choice.label}
          aria-label={choice.spoken ?? choice.label}
          icon={choice.icon}
          hue={hue}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={styles.equal}
        />
      ))}
    </Row>
  );
}
