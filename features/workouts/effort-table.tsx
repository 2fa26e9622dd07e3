import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { SPACE, type Tone } from '@/constants/theme';
import type { UnitSystem } from '@/core/schemas';
import {
  clockText,
  type IntervalRun,
  type Rep,
  type Segment,
  type SteadyRun,
} from '@/core/workouts';
import { useProfile } from '@/hooks/use-profile';
import { themedStyles } from '@/hooks/use-theme';
import { numberText } from '@/services/format';
import { i18n } from '@/services/i18n';

import { gapSeconds, lengthText, paceClock, paceUnit } from './figure-text';
import { distanceIn, distanceText } from './workout-display';

const ROWS_AT_FIRST = 24;

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xxs, paddingVertical: 6 },
  ruled: { borderTopWidth: 1, borderColor: theme.hairline },
  cell: { flex: 1.2, alignItems: 'flex-end' },
  pace: { flex: 1 },
  first: { flex: 1.1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xxs },
  number: { minWidth: 22, flexShrink: 0 },
  right: { textAlign: 'right' },
}));

interface Cell {
  text: string;
  note?: string;
  tone?: Tone;
  /** Words rather than a figure. */
  worded?: boolean;
}

const absent = (text: string): Cell => ({ text, tone: 'supporting', worded: true });

function sizeText({ kind, distanceM, durationS }: Segment, units: UnitSystem): string {
  if (distanceM === null) return clockText(durationS);
  if (kind === 'split') {
    // A watch that laps by the kilometre gives "1 km" to those who count miles too, not "0.62 mi".
    const own = (['metric', 'imperial'] as const).find(
      (system) => Math.abs(distanceIn(system, distanceM) - 1) < 0.005,
    );
    return distanceText(distanceM, own ?? units, 2);
  }
  return `${lengthText({ unit: 'm', value: distanceM })}\n${clockText(durationS)}`;
}

function targetCell({ offTargetSPerKm: off, target }: Segment, units: UnitSystem): Cell {
  if (off === null)
    return absent(i18n.t(target ? 'workouts.figures.notRecorded' : 'workouts.run.noTarget'));
  if (off === 0) return { text: i18n.t('workouts.run.onTarget'), tone: 'action', worded: true };
  const text = i18n.t(off > 0 ? 'workouts.run.slow' : 'workouts.run.fast', {
    gap: gapSeconds(off, units),
  });
  return { text, tone: 'energy', worded: true };
}

function heartCell(effort: Segment | Rep): Cell {
  if (!effort.avgHr) return absent(i18n.t('workouts.figures.notRecorded'));
  const rest = 'recovery' in effort ? effort.recovery : null;
  const bpm = rest?.minHr ?? rest?.avgHr;
  const key = rest?.minHr ? 'workouts.run.restLow' : 'workouts.run.restMean';
  return {
    text: numberText(effort.avgHr, 0),
    note: bpm ? i18n.t(key, { bpm: numberText(bpm, 0) }) : undefined,
  };
}

/** A column that would be empty is left out; the cards around the table say what is missing. */
function columnsFor(efforts: readonly Segment[], units: UnitSystem) {
  return [
    {
      name: i18n.t('workouts.run.paceColumn', { unit: paceUnit(units) }),
      shown: true,
      cell: ({ paceSPerKm }: Segment): Cell =>
        paceSPerKm
          ? { text: paceClock(paceSPerKm, units) }
          : absent(i18n.t('workouts.figures.notRecorded')),
    },
    {
      name: i18n.t('workouts.run.targetColumn'),
      shown: efforts.some((effort) => effort.target),
      cell: (effort: Segment) => targetCell(effort, units),
    },
    {
      name: i18n.t('workouts.figures.heartRate'),
      shown: efforts.some((effort) => effort.avgHr),
      cell: heartCell,
    },
  ].filter((column) => column.shown);
}

/** Four columns share a phone's width, so their text grows less than the rest. */
const CellText = (props: ComponentProps<typeof Text>) => (
  <Text maxFontSizeMultiplier={1.3} {...props} />
);

/** Each rep or split: its length, its pace, how far that was from the target, and heart rate. */
export function EffortTable({ run }: { run: IntervalRun | SteadyRun }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const units = useProfile().unitSystem;
  const [showsAll, setShowsAll] = useState(false);
  const hasReps = run.type === 'intervals';
  const efforts = hasReps ? run.reps : run.segments;
  const columns = columnsFor(efforts, units);
  const rows = showsAll ? efforts : efforts.slice(0, ROWS_AT_FIRST);
  const cellStyle = (name: string) => [styles.cell, name === columns[0]?.name && styles.pace];

  return (
    <>
      <View role="table" aria-label={t(hasReps ? 'workouts.run.reps' : 'workouts.run.splits')}>
        <View role="row" style={styles.row}>
          <View role="columnheader" style={styles.first}>
            <CellText variant="small" tone="supporting">
              {t(hasReps ? 'workouts.run.rep' : 'workouts.run.split')}
            </CellText>
          </View>
          {columns.map(({ name }) => (
            <View key={name} role="columnheader" style={cellStyle(name)}>
              <CellText variant="small" tone="supporting" style={styles.right}>
                {name}
              </CellText>
            </View>
          ))}
        </View>
        {rows.map((effort, index) => (
          <View key={index} accessible role="row" style={[styles.row, styles.ruled]}>
            <View role="rowheader" style={styles.first}>
              <CellText variant="strong" style={styles.number}>
                {index + 1}
              </CellText>
              <CellText variant="small" tone="supporting">
                {sizeText(effort, units)}
              </CellText>
            </View>
            {columns.map(({ name, cell }) => {
              const { text, note, tone, worded } = cell(effort);
              return (
                <View key={name} role="cell" style={cellStyle(name)}>
                  <CellText variant={worded ? 'small' : 'strong'} tone={tone} style={styles.right}>
                    {text}
                  </CellText>
                  {note !== undefined && (
                    <CellText variant="small" tone="supporting" style={styles.right}>
                      {note}
                    </CellText>
                  )}
                </View>
              );
            })}
          </View>
        ))}
      </View>
      {rows.length < efforts.length && (
        <Button
          compact
          variant="soft"
          label={t('workouts.run.showAll', { count: efforts.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
