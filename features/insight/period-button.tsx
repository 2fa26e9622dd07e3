import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MonthCalendar } from '@/components/calendar';
import { Chip } from '@/components/chip';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import type { LocalDate } from '@/core/dates';
import type { Range } from '@/core/trends';
import { spanText } from '@/services/format';

import type { Period } from './period';
import type { ChangeView } from './use-insight-view';
import { useLoggedMonths } from './use-logged-months';

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACE.xxs },
});

interface Props {
  period: Period;
  onChange: ChangeView;
}

function PeriodSheet({ period, onChange, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const { span, today } = period;
  const pastYears = [...new Set(useLoggedMonths().map((month) => month.slice(0, 4)))]
    .filter((year) => year < today.slice(0, 4))
    .reverse();

  const show: ChangeView = (change) => {
    onClose();
    onChange(change);
  };
  const endOn = (date: LocalDate) => show({ end: date < today ? date : null });

  return (
    <Sheet title={t('insight.period.title')} text={t('insight.period.text')} onClose={onClose}>
      <Row wrap>
        <Chip label={t('insight.period.latest')} onPress={() => endOn(today)} />
        {pastYears.map((year) => (
          <Chip
            key={year}
            label={year}
            onPress={() => show({ range: '1y', end: `${year}-12-31` })}
          />
        ))}
      </Row>
      <MonthCalendar selected={span.to} max={today} onSelect={endOn} />
    </Sheet>
  );
}

export function PeriodButton({ range, period, onChange }: Props & { range: Range }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const latest = period.span.to === period.today;
  const text = latest ? t(`insight.range.latest.${range}`) : spanText(period.span, period.today);
  return (
    <>
      <Tappable
        aria-label={t('common.labelled', { label: t('insight.period.label'), value: text })}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Text variant={latest ? 'strong' : 'label'}>{text}</Text>
        <Icon name="chevron-down" tone="supporting" size={16} />
      </Tappable>
      {open && <PeriodSheet period={period} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
