import { use, useState } from 'react';
import { View } from 'react-native';

import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { InputContext, useFieldStyles } from '@/components/text-field';
import { RADIUS, SIZE, TYPE } from '@/constants/theme';
import { PIN_LENGTH } from '@/core/profiles';
import { themedStyles } from '@/hooks/use-theme';

const useStyles = themedStyles((theme) => ({
  cells: { alignSelf: 'center' },
  cell: { width: SIZE.control - 4, justifyContent: 'center', borderRadius: RADIUS.inset },
  dot: { width: 14, height: 14, borderRadius: RADIUS.round, backgroundColor: theme.text.main },
  // iOS passes no touches to a view that is wholly transparent.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 16 },
  message: { minHeight: TYPE.note.lineHeight },
}));

interface Props {
  label: string;
  error?: string;
  onComplete: (pin: string) => void;
}

/** Four cells over one real field. It hands the PIN over with the last digit, and empties. */
export function PinInput({ label, error, onComplete }: Props) {
  const styles = useStyles();
  const field = useFieldStyles();
  const { Input } = use(InputContext);
  const [digits, setDigits] = useState('');
  const [focused, setFocused] = useState(false);
  const invalid = Boolean(error) && digits === '';

  const type = (text: string) => {
    const typed = text.replace(/\D/g, '');
    setDigits(typed.length < PIN_LENGTH ? typed : '');
    if (typed.length === PIN_LENGTH) onComplete(typed);
  };
  return (
    <Column gap="xs">
      <Row style={styles.cells}>
        {Array.from({ length: PIN_LENGTH }, (_, place) => (
          <View
            key={place}
            style={[
              field.box,
              styles.cell,
              focused && place === digits.length && field.focused,
              invalid && field.invalid,
            ]}
          >
            {place < digits.length && <View style={styles.dot} />}
          </View>
        ))}
        <Input
          aria-label={label}
          aria-invalid={invalid}
          autoFocus
          secureTextEntry
          caretHidden
          autoComplete="off"
          inputMode="numeric"
          maxLength={PIN_LENGTH}
          value={digits}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </Row>
      <View style={styles.message}>
        {invalid && (
          <Text role="alert" aria-live="polite" variant="note" tone="error" centered>
            {error}
          </Text>
        )}
      </View>
    </Column>
  );
}
