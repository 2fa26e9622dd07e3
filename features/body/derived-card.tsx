import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { Column, Divider, Row } from '@/components/layout';
import { Text } from '@/components/text';
import type { DerivedValue, Reading } from '@/core/body';
import { inUnit } from '@/core/units';
import { useToday } from '@/hooks/use-today';
import { numberText } from '@/services/format';

import { amountText, shortDate, valueText } from './body-text';
import type { BodyType } from './body-types';
import { useWeightType } from './use-body-types';

interface Props {
  values: readonly DerivedValue[];
  types: readonly BodyType[];
}

export function DerivedCard({ values, types }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const weight = useWeightType();

  const figureText = ({ key, value }: DerivedValue) =>
    key === 'fatMass' || key === 'leanMass'
      ? valueText(weight, inUnit({ value, unit: 'kg' }, weight.unit).value)
      : numberText(value, key === 'bmi' ? 1 : 2);

  const sourceText = (reading: Reading) => {
    const type = types.find(({ id }) => id === reading.type) ?? weight;
    return t('body.derived.source', {
      value: amountText(type, reading),
      date: shortDate(reading.date, today),
    });
  };

  return (
    <Card title={t('body.derived.title')}>
      {values.map((derived) => (
        <Fragment key={derived.key}>
          <Column accessible testID={derived.key}>
            <Row wrap spread>
              <Text variant="strong">{t(`body.derived.names.${derived.key}`)}</Text>
              <Text variant="value">{figureText(derived)}</Text>
            </Row>
            <Text variant="small" tone="supporting">
              {t('body.derived.from', {
                a: sourceText(derived.from[0]),
                b: sourceText(derived.from[1]),
              })}
            </Text>
          </Column>
          <Divider />
        </Fragment>
      ))}
      <Text variant="note" tone="supporting">
        {t('body.derived.note')}
      </Text>
    </Card>
  );
}
