import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { FormDate, FormText } from '@/components/form-fields';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { isPossible } from '@/core/body';
import type { Amount } from '@/core/units';
import { useToday } from '@/hooks/use-today';

import { amountText, figuresOf, shortDate } from './body-text';
import type { Doubt, ReadingsForm, Submission } from './use-readings-form';

const styles = StyleSheet.create({
  when: { alignItems: 'flex-start' },
  date: { flexGrow: 3, flexBasis: 160 },
  time: { flexGrow: 2, flexBasis: 96, minWidth: 0 },
});

export function WhenFields({ form }: { form: ReadingsForm }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Row wrap style={styles.when}>
      <View style={styles.date}>
        <FormDate
          control={form.control}
          name="date"
          label={t('body.form.date')}
          min="1900-01-01"
          max={today}
        />
      </View>
      <View style={styles.time}>
        <FormText
          control={form.control}
          name="time"
          label={t('body.form.time')}
          placeholder={t(form.date === today ? 'body.form.now' : 'body.form.optional')}
          keyboardType="numbers-and-punctuation"
          maxLength={10}
        />
      </View>
    </Row>
  );
}

function TypoQuestion({ doubt, onAnswer }: { doubt: Doubt; onAnswer: (amount: Amount) => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const { type, amount, last, meant } = doubt;
  const text = (of: Amount) => amountText(type, of, of.unit);
  const [figure, ...more] = meant ? figuresOf(type, meant, meant.unit) : [];
  const withoutUnit = more.length === 0 && meant?.unit === amount.unit ? figure?.text : undefined;

  return (
    <Column gap="xs">
      <Notice
        kind="caution"
        title={
          meant
            ? t('body.typo.didYouMean', { typed: text(amount), meant: withoutUnit ?? text(meant) })
            : t('body.typo.isItRight', { typed: text(amount) })
        }
        text={t('body.typo.last', {
          name: type.name,
          value: amountText(type, last, meant?.unit ?? amount.unit),
          date: shortDate(last.date, today),
        })}
      />
      {meant && (
        <Button
          label={t('body.typo.use', { value: text(meant) })}
          onPress={() => onAnswer(meant)}
        />
      )}
      {isPossible(type.id, amount) && (
        <Button
          variant="soft"
          label={t('body.typo.keep', { value: text(amount) })}
          onPress={() => onAnswer(amount)}
        />
      )}
    </Column>
  );
}

interface SaveProps {
  form: ReadingsForm;
  submission: Submission;
  label: string;
  disabled?: boolean;
}

/** The Save button, or in its place the question that saving raised. */
export function SaveOrAsk({ form, submission, ...button }: SaveProps) {
  const { doubt } = form;
  return doubt ? (
    <TypoQuestion doubt={doubt} onAnswer={(amount) => form.answer(doubt, amount, submission)} />
  ) : (
    <Button {...button} busy={form.saving} onPress={() => form.submit(submission)} />
  );
}
