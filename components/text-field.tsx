import { createContext, use, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONT, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';

import { Column, Row } from './layout';
import { Text } from './text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A sheet supplies its own input, through which it learns to rise above the keyboard. */
export const InputContext = createContext({ Input: TextInput as ComponentType<InputProps> });

export const useFieldStyles = themedStyles((theme) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.panel,
  },
  focused: { borderColor: theme.hues.action.ink, boxShadow: `0 0 0 1px ${theme.hues.action.ink}` },
  invalid: { borderColor: theme.hues.error.ink, boxShadow: `0 0 0 1px ${theme.hues.error.ink}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACE.sm,
    fontSize: 16,
    fontFamily: FONT.medium,
    color: theme.text.main,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xxs">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="note" tone="error">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="note" tone="supporting">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

export type TextFieldProps = FieldProps & InputProps & { unit?: string };

export function TextField({ label, hint, error, unit, onFocus, onBlur, ...props }: TextFieldProps) {
  const styles = useFieldStyles();
  const { text } = useTheme();
  const { Input } = use(InputContext);
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <Row style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={text.quiet}
          {...props}
          style={[styles.input, props.multiline && styles.multiline]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {Boolean(unit) && <Text tone="supporting">{unit}</Text>}
      </Row>
    </Field>
  );
}
