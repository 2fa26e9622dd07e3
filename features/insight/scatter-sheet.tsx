import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { ScatterChart } from '@/components/chart';
import { Sheet } from '@/components/sheet';
import { StatTiles } from '@/components/stat-tiles';
import { Text } from '@/components/text';
import { pairedDays } from '@/core/patterns';

import { dayValueText, quantityOf } from './insight-lines';
import { comparedValues, type Period } from './period';
import type { Reading } from './reading-text';
import { unbroken } from './unbroken';

interface Props {
  reading: Reading;
  period: Period;
  onClose: () => void;
}

/** The days behind a reading, so that the person can judge it. */
export function ScatterSheet({ reading, period, onClose }: Props) {
  const { t } = useTranslation();
  const { a, b, pattern } = reading;
  const { threshold, higher, lower } = pattern.evidence;
  const days = pairedDays(comparedValues(a, period), comparedValues(b, period), pattern.lagDays);
  const outcome = pattern.lagDays === 0 ? b.name : t('insight.scatter.nextDay', { name: b.name });

  const tile = (side: 'lower' | 'higher') => ({
    name:
      a.kind === 'check'
        ? t('common.labelled', { label: a.name, value: dayValueText(a, side === 'lower' ? 0 : 1) })
        : t(`insight.scatter.${side}`, { name: a.name, threshold: unbroken(a.format(threshold)) }),
    value: b.format(pattern.evidence[side].mean),
    note: t('insight.scatter.mean', { name: b.name, count: pattern.evidence[side].days }),
  });

  return (
    <Sheet title={reading.headline} closeLabel={t('common.close')} onClose={onClose}>
      <Card>
        <ScatterChart
          summary={t('insight.scatter.summary', { days: days.length, evidence: reading.evidence })}
          points={days.map((day) => ({ x: day.a, y: day.b }))}
          x={quantityOf(a)}
          y={{ ...quantityOf(b), name: outcome }}
          means={{ threshold, below: lower.mean, above: higher.mean }}
        />
      </Card>
      <StatTiles stats={[tile('lower'), tile('higher')]} />
      <Text variant="note" tone="supporting">
        {t('insight.scatter.how')}
      </Text>
    </Sheet>
  );
}
