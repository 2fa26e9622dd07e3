import { builtInMetric } from '@/core/metrics';

import { riseTogether, type ColumnFacts } from './column-facts';
import { markDecision, scaleDecision, scaleNamed, unitDecision } from './column-decisions';
import type { Scale } from './headers';
import { excerpt } from './problems';
import type { DecimalMark } from './quantities';
import {
  choiceKey,
  decide,
  type Choices,
  type Decision,
  type Setting,
  type SettingKind,
} from './settings';
import { stonePointDecision } from './stones';
import { isSleepStage, suggestTarget } from './suggest';
import { builtInKeyIn, likelyUnits, scaleOf } from './target-rules';
import {
  customMetric,
  customType,
  metricTarget,
  shareName,
  targetsOf,
  type Destination,
  type MetricShape,
  type Target,
} from './targets';
import { factorBetween, measureOf } from './units';

/** How one column is read. */
export interface Mapping {
  column: ColumnFacts;
  /** A target's id, a kind of new target, or `LEAVE_OUT`. */
  choice: string;
  /** Null for a column that is left out, or whose new target waits for an answer. */
  target: Target | null;
  settings: Setting[];
  mark: string | null;
  /** The unit of the cells that have none of their own. */
  unit: string | null;
  /** Its 12.4 means 12 st 4 lb. */
  pointSetsOffPounds?: boolean;
  glassMl: number | null;
  /** The scale that the file rates on. */
  scale: Scale | null;
  reversed: boolean;
  /** It holds one part of each day's total. */
  isPart: boolean;
}

/** What the rest of the file, the profile and the person say. */
export interface Surroundings {
  siblings: readonly ColumnFacts[];
  fileUnits: readonly string[];
  fileMark: DecimalMark | null;
  destination: Destination;
  choices: Choices;
}

const GLASS_SIZES_ML = ['200', '237', '250', '300', '330', '500'];
const BODY_UNITS = ['kg', 'lb', '%', 'cm', 'in', ''];
const YES_OR_NO: Scale = { min: 0, max: 1 };
/** Stored as the name of a measurement type, which the person can change. */
const FAT_MASS = 'Fat mass';

const NUMBER: Omit<MetricShape, 'name'> = {
  kind: 'number',
  unit: null,
  scaleMin: null,
  scaleMax: null,
  aggregation: 'avg',
  enabled: true,
};

type Ask = (kind: SettingKind, decision: Partial<Decision> | null) => string | null;

/** The target that a choice stands for, once anything that it leaves open has been answered. */
function resolveTarget(
  choice: string,
  column: ColumnFacts,
  { destination }: Surroundings,
  ask: Ask,
): { target: Target | null; unit?: string | null; scale?: Scale | null } {
  const { name, subject } = column.header;
  const stated = column.typicalUnit;
  const metric = (shape: Partial<MetricShape>) =>
    customMetric(destination, { ...NUMBER, name, ...shape });
  const rating = (scale: Scale, label = name) =>
    metric({ name: label, kind: 'scale', scaleMin: scale.min, scaleMax: scale.max });

  if (choice === 'new-number') return { target: metric({ unit: stated }) };
  if (choice === 'new-duration')
    return { target: metric({ kind: 'duration', aggregation: 'sum' }) };
  if (choice === 'new-scale') {
    const scale = scaleNamed(ask('scale', scaleDecision(column, null)));
    return { target: scale && rating(scale), scale };
  }
  if (choice === 'new-body') {
    const typeIn = (unit: string) =>
      customType(destination, unit === '%' ? shareName(name) : name, unit);
    if (stated) return { target: typeIn(stated) };
    const unit = ask('unit', { options: BODY_UNITS });
    return { target: unit === null ? null : typeIn(unit), unit };
  }

  const target = targetsOf(destination).find(({ id }) => id === choice) ?? null;
  const key = builtInKeyIn(target);
  if (choice === 'body_fat') {
    const isOpen = !stated && subject === 'fat';
    const unit = isOpen ? ask('unit', { options: ['%', 'kg', 'lb'] }) : undefined;
    const written = unit ?? stated;
    const isMass = written && measureOf(written) === 'mass';
    return { target: isMass ? customType(destination, FAT_MASS, written) : target, unit };
  }
  if (key === 'hrv_rmssd' && subject === 'hrv') {
    const method = ask('hrvMethod', { options: ['hrv_rmssd', 'hrv_sdnn'] });
    const sdnn = metricTarget(builtInMetric(destination.profileId, 'hrv_sdnn'));
    return { target: method === 'hrv_sdnn' ? sdnn : target };
  }
  const mayBeFlag =
    key === 'alcohol' &&
    column.middle &&
    column.numbers.every(({ quantity }) => quantity.value === 0 || quantity.value === 1);
  if (mayBeFlag && ask('yesOrCount', { options: ['count', 'yes'] }) === 'yes') {
    return { target: rating(YES_OR_NO, `${excerpt(name, 30)} (0–1)`), scale: YES_OR_NO };
  }
  return { target };
}

/** Some wellness logs rate stress so that more is better. There it rises with mood. */
const mayBeUpsideDown = (column: ColumnFacts, target: Target, siblings: readonly ColumnFacts[]) =>
  ['stress', 'pain'].includes(builtInKeyIn(target) ?? '') &&
  siblings.some((other) => other.header.subject === 'mood' && riseTogether(column, other));

export function mapColumn(column: ColumnFacts, surroundings: Surroundings): Mapping {
  const { siblings, choices, destination, fileUnits, fileMark } = surroundings;
  const settings: Setting[] = [];
  const ask: Ask = (kind, decision) => {
    if (!decision) return null;
    const setting = decide(choices, kind, column.id, {
      columns: [column.header.text],
      example: excerpt(column.middle?.text ?? '0'),
      options: [],
      evident: null,
      ...decision,
    });
    if (setting.asked || setting.options.length > 1) settings.push(setting);
    return setting.value;
  };

  const choice =
    choices[choiceKey('target', column.id)] ?? suggestTarget(column, siblings, destination);
  const { target, ...settled } = resolveTarget(choice, column, surroundings, ask);
  const isPart = builtInKeyIn(target) === 'sleep' && isSleepStage(column, siblings);
  const blank = { mark: null, unit: null, glassMl: null, scale: null, reversed: false };
  const mapping = { ...blank, column, choice, target, settings, isPart };
  if (!target) return mapping;

  const mark = ask('decimalMark', markDecision(column, target, fileMark));
  const ours = scaleOf(target);
  if (ours) {
    if (settled.scale) return { ...mapping, mark, scale: settled.scale };
    const scale = scaleNamed(ask('scale', scaleDecision(column, ours)));
    const direction = ask('direction', {
      options: ['same', 'reversed'],
      evident: mayBeUpsideDown(column, target, siblings) ? null : 'same',
    });
    return { ...mapping, mark, scale, reversed: direction === 'reversed' };
  }

  const unit =
    settled.unit === undefined
      ? ask('unit', unitDecision(column, target, { mark, fileUnits, isPart }))
      : settled.unit;
  const hasGlasses =
    unit === 'glass' || column.numbers.some(({ quantity }) => quantity.unit === 'glass');
  const countsGlasses = factorBetween('glass', likelyUnits(target)[0] ?? '') === 1;
  const size = hasGlasses && !countsGlasses && ask('glassSize', { options: GLASS_SIZES_ML });
  const pointSetsOffPounds = ask('stonePoint', stonePointDecision(column, unit)) === 'pounds';
  return { ...mapping, mark, unit, pointSetsOffPounds, glassMl: size ? Number(size) : null };
}
