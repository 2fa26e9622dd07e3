import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/button';
import { ChoiceChips } from '@/components/chip';
import { Column, Row } from '@/components/layout';
import { monthOf } from '@/core/dates';
import { RANGES, steppedEnd, type Range } from '@/core/trends';

import type { Period } from './period';
import type { ChangeView } from './use-insight-view';
import { useLoggedMonths } from './use-logged-months';

interface Props {
  range: Range;
  period: Period;
  onChange: ChangeView;
}

export function RangeControl({ range, period: { span, today }, onChange }: Props) {
  const { t } = useTranslation();
  const [firstMonth] = useLoggedMonths();
  const earlier = steppedEnd(range, span.to, -1, today);
  const later = steppedEnd(range, span.to, 1, today);

  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t('insight.period.earlier')}
        disabled={!firstMonth || monthOf(earlier) < firstMonth}
        onPress={() => onChange({ end: earlier })}
      />
      <Column fill>
        <ChoiceChips
          label={t('insight.range.label')}
          value={range}
          onChange={(chosen) => onChange({ range: chosen })}
          choices={RANGES.map((value) => ({
            value,
            label: t(`insight.range.short.${value}`),
            spoken: t(`insight.range.long.${value}`),
          }))}
        />
      </Column>
      <IconButton
        icon="chevron-forward"
        label={t('insight.period.later')}
        disabled={span.to >= today}
        onPress={() => onChange({ end: later < today ? later : null })}
      />
    </Row>
  );
}
