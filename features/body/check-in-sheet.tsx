import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { lastReadingBy, type Reading } from '@/core/body';
import { useToday } from '@/hooks/use-today';

import { AmountField } from './amount-field';
import { isBlank, type AmountInput } from './amount-input';
import { compoundOf } from './body-text';
import type { BodyType } from './body-types';
import { FormSheet } from './form-sheet';
import { SaveOrAsk, WhenFields } from './readings-form-parts';
import { isInUse, type TypeOverview } from './use-body-overview';
import { useReadingsForm, type ReadingsForm, type Submission } from './use-readings-form';
import { useSaveReadings } from './use-save-readings';

/** Offered from the start, before any is in use. */
const USUAL_TYPES = ['weight', 'body_fat', 'waist'];

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  name: { flexGrow: 1, flexBasis: 92, flexDirection: 'row', alignItems: 'center', gap: 6 },
  field: { flexGrow: 1, flexBasis: 186, maxWidth: '100%' },
  wideField: { flexBasis: 250 },
});

const isFilled = (input: AmountInput | null | undefined) => Boolean(input && !isBlank(input));

function SiteRow({ type, last, form }: { type: BodyType; last?: Reading; form: ReadingsForm }) {
  const input = form.amounts[type.id];
  const filled = isFilled(input);
  const toggle = () => {
    if (filled) form.change(type, null);
    else if (last) form.change(type, { value: last.value, unit: last.unit });
    else form.refuse(type, 'number');
  };
  return (
    <Row wrap style={styles.row}>
      <Tappable role="checkbox" aria-checked={filled} onPress={toggle} style={styles.name}>
        <Icon
          name={filled ? 'checkmark-circle' : 'ellipse-outline'}
          tone={filled ? 'action' : 'quiet'}
          size={22}
        />
        <Text variant="label">{type.name}</Text>
      </Tappable>
      <View style={[styles.field, compoundOf(type, type.shownUnit) && styles.wideField]}>
        <AmountField
          type={type}
          value={input ?? last ?? null}
          faint={!filled}
          error={form.errorOf(type)}
          onChange={(next) => form.change(type, next)}
        />
      </View>
    </Row>
  );
}

interface Props {
  overviews: readonly TypeOverview[];
  onClose: () => void;
}

/** Several sites at once. Each starts at its last value, and only those touched are saved. */
export function CheckInSheet({ overviews, onClose }: Props) {
  const { t } = useTranslation();
  const { add } = useSaveReadings();
  const [added, setAdded] = useState<readonly BodyType[]>([]);
  const [choosing, setChoosing] = useState(false);
  const all = overviews.map(({ type }) => type);
  const form = useReadingsForm(all, { date: useToday() });

  const listed = overviews
    .filter((overview) => isInUse(overview) || USUAL_TYPES.includes(overview.type.id))
    .map(({ type }) => type);
  const isIn = (types: readonly BodyType[], { id }: BodyType) =>
    types.some((type) => type.id === id);
  const shown = [...listed.filter((type) => !isIn(added, type)), ...added];
  const others = all.filter((type) => !isIn(shown, type));
  const count = Object.values(form.amounts).filter(isFilled).length;

  const submission: Submission = {
    lastOf: ({ id }) =>
      lastReadingBy(
        overviews.find(({ type }) => type.id === id)?.history.readings ?? [],
        form.date,
      ),
    async onValid(readings) {
      if (await add(readings)) onClose();
    },
  };

  return (
    <FormSheet
      title={t('body.checkIn.title')}
      text={t('body.checkIn.text')}
      unsaved={count > 0}
      onClose={onClose}
    >
      <WhenFields form={form} />
      {shown.map((type) => (
        <SiteRow key={type.id} type={type} last={submission.lastOf(type)} form={form} />
      ))}
      {choosing ? (
        <Row wrap>
          {others.map((type) => (
            <Chip
              key={type.id}
              icon="add"
              label={type.name}
              onPress={() => setAdded([...added, type])}
            />
          ))}
        </Row>
      ) : (
        others.length > 0 && (
          <Button
            compact
            variant="soft"
            icon="add"
            label={t('body.checkIn.more')}
            onPress={() => setChoosing(true)}
          />
        )
      )}
      <SaveOrAsk
        form={form}
        submission={submission}
        label={count > 0 ? t('body.checkIn.save', { count }) : t('common.save')}
        disabled={count === 0}
      />
    </FormSheet>
  );
}
