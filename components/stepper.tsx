import { use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { TYPE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { tick } from '@/services/haptics';

import { Icon } from './icon';
import { Row } from './layout';
import { useStepperStyles } from './stepper.styles';
import { Tappable } from './tappable';
import { Text } from './text';
import { InputContext, useFieldStyles } from './text-field';

const REPEAT = { afterMs: 400, everyMs: 80 };
const DIGIT_WIDTH_EM = 0.62;
const MAX_FONT_SCALE = 1.4;
const NARROW_BELOW = 360;
const LONG_FIGURE = 5;

interface StepButtonProps {
  label: string;
  icon: 'add' | 'remove';
  large?: boolean;
  onStep?: () => void;
}

function StepButton({ label, icon, large, onStep }: StepButtonProps) {
  const styles = useStepperStyles();
  const [held, setHeld] = useState(false);
  const step = () => {
    tick();
    onStep?.();
  };
  const repeat = useLatestCallback(step);
  useEffect(() => {
    if (!held) return;
    const timer = setInterval(repeat, REPEAT.everyMs);
    return () => clearInterval(timer);
  }, [held, repeat]);

  return (
    <Tappable
      aria-label={label}
      disabled={!onStep}
      delayLongPress={REPEAT.afterMs}
      onPress={step}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={[styles.button, large && styles.largeButton]}
    >
      <Icon name={icon} tone="action" size={large ? 26 : 20} />
    </Tappable>
  );
}

interface StepperProps {
  label: string;
  /** One figure, or two for an amount such as stones and pounds. */
  figures: readonly { text: string; unit: string }[];
  onType: (texts: string[]) => void;
  /** Left out while there is no number to step from. Holding a button repeats it. */
  onStep?: (direction: 1 | -1) => void;
  onSubmit?: () => void;
  large?: boolean;
  /** The figures are only a starting point. */
  faint?: boolean;
  invalid?: boolean;
}

function largestFitting(figures: StepperProps['figures'], screenWidth: number): keyof typeof TYPE {
  const narrow = screenWidth < NARROW_BELOW;
  if (figures.length > 1) return narrow ? 'title' : 'page';
  return narrow || figures.some(({ text }) => text.length > LONG_FIGURE) ? 'page' : 'figure';
}

/** A number to nudge or to type. */
export function Stepper({
  label,
  figures,
  onType,
  onStep,
  onSubmit,
  large,
  faint,
  invalid,
}: StepperProps) {
  const styles = useStepperStyles();
  const fieldStyles = useFieldStyles();
  const { t } = useTranslation();
  const theme = useTheme();
  const { Input } = use(InputContext);
  const window = useWindowDimensions();
  const [focused, setFocused] = useState(false);

  const fontScale = Math.min(window.fontScale, MAX_FONT_SCALE);
  const variant = large ? largestFitting(figures, window.width / fontScale) : 'value';
  const { fontSize = 0, fontFamily } = TYPE[variant];
  const widthOf = (text: string) =>
    ((text || '000').length - (/[.,]/.test(text) ? 0.45 : 0)) *
    fontSize *
    fontScale *
    DIGIT_WIDTH_EM;

  return (
    <Row
      gap="xxs"
      style={[
        styles.box,
        large && styles.largeBox,
        focused && fieldStyles.focused,
        invalid && fieldStyles.invalid,
      ]}
    >
      <StepButton
        label={t('body.stepper.less', { label })}
        icon="remove"
        large={large}
        onStep={onStep && (() => onStep(-1))}
      />
      <Row fill wrap gap="xxs" style={styles.figures}>
        {figures.map(({ text, unit }, index) => (
          <Row key={index} wrap gap="xxs" style={styles.figure}>
            <Input
              aria-label={unit ? t('body.stepper.figure', { label, unit }) : label}
              aria-invalid={invalid}
              value={text}
              placeholder={t('body.stepper.blank')}
              placeholderTextColor={theme.text.quiet}
              inputMode="decimal"
              maxLength={12}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              selectTextOnFocus
              onChangeText={(typed) =>
                onType(figures.map((figure, at) => (at === index ? typed : figure.text)))
              }
              onSubmitEditing={() => onSubmit?.()}
              onFocus={() => setFocused(true)}
              onBlur={() => setFocused(false)}
              style={[
                styles.input,
                {
                  fontSize,
                  fontFamily,
                  width: widthOf(text),
                  color: theme.text[faint ? 'quiet' : 'main'],
                },
              ]}
            />
            <Text variant={large ? 'strong' : 'note'} tone="supporting">
              {unit}
            </Text>
          </Row>
        ))}
      </Row>
      <StepButton
        label={t('body.stepper.more', { label })}
        icon="add"
        large={large}
        onStep={onStep && (() => onStep(1))}
      />
    </Row>
  );
}
