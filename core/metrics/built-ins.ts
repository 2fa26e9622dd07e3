import { naturalId, type Draft } from '@/core/records';

export type MetricDef = Draft<'metric'>;

type Template = Omit<MetricDef, 'id' | 'profileId' | 'key' | 'builtIn'>;

const count = (name: string, unit: string | null): Template => ({
  name,
  kind: 'number',
  unit,
  scaleMin: null,
  scaleMax: null,
  aggregation: 'sum',
  enabled: true,
});
const rating = (name: string, scaleMin = 1, scaleMax = 5): Template => ({
  ...count(name, null),
  kind: 'scale',
  scaleMin,
  scaleMax,
  aggregation: 'avg',
});
const vital = (name: string, unit: string): Template => ({
  ...count(name, unit),
  aggregation: 'avg',
  enabled: false,
});

/** The names are those of exports and prompts; screens translate by key. */
const TEMPLATES = {
  sleep: { ...count('Sleep', null), kind: 'duration', aggregation: 'last' },
  mood: rating('Mood'),
  energy: rating('Energy'),
  stress: rating('Stress'),
  focus: rating('Focus'),
  water: count('Water', 'ml'),
  meals: count('Meals', 'meals'),
  caffeine: count('Caffeine', 'mg'),
  alcohol: count('Alcohol', 'drinks'),
  steps: count('Steps', 'steps'),
  heart_rate: vital('Heart rate', 'bpm'),
  resting_heart_rate: vital('Resting heart rate', 'bpm'),
  hrv_rmssd: vital('HRV (RMSSD)', 'ms'),
  hrv_sdnn: vital('HRV (SDNN)', 'ms'),
  sleep_quality: { ...rating('Sleep quality'), enabled: false },
  pain: { ...rating('Pain', 0, 10), enabled: false },
} satisfies Record<string, Template>;

export type BuiltInKey = keyof typeof TEMPLATES;

export const BUILT_IN_KEYS = Object.keys(TEMPLATES) as BuiltInKey[];

const REMEMBERED_PROFILES = 1000;
const idsByProfile = new Map<string, Record<BuiltInKey, string>>();

/** Remembered, because every pushed entry asks and each id is a hash. */
function builtInIds(profileId: string): Record<BuiltInKey, string> {
  const known = idsByProfile.get(profileId);
  if (known) return known;
  if (idsByProfile.size >= REMEMBERED_PROFILES) idsByProfile.clear();
  const ids = Object.fromEntries(
    BUILT_IN_KEYS.map((key) => [key, naturalId(profileId, 'metric', key)]),
  ) as Record<BuiltInKey, string>;
  idsByProfile.set(profileId, ids);
  return ids;
}

export const builtInMetricId = (profileId: string, key: BuiltInKey): string =>
  builtInIds(profileId)[key];

export const isBuiltInMetricId = (profileId: string, id: string): boolean =>
  Object.values(builtInIds(profileId)).includes(id);

export const builtInKeyOf = ({ builtIn, key }: MetricDef): BuiltInKey | null =>
  builtIn && Object.hasOwn(TEMPLATES, key) ? (key as BuiltInKey) : null;

export const builtInMetric = (profileId: string, key: BuiltInKey): MetricDef => ({
  ...TEMPLATES[key],
  id: builtInMetricId(profileId, key),
  profileId,
  key,
  builtIn: true,
});

/**
 * All of a profile's metrics: the built-in ones in their order, then its own by name.
 * A built-in metric has a stored row only once the person has changed it.
 */
export function metricsOf(profileId: string, stored: readonly MetricDef[]): MetricDef[] {
  const builtIns = BUILT_IN_KEYS.map((key) => {
    const template = builtInMetric(profileId, key);
    return stored.find(({ id }) => id === template.id) ?? template;
  });
  const custom = stored.filter((metric) => !builtIns.includes(metric));
  return [...builtIns, ...custom.sort((a, b) => a.name.localeCompare(b.name))];
}
