import type { BodyTypeKey } from '@/core/body';
import type { BuiltInKey } from '@/core/metrics';

import { wordsOf } from './words';

/** What a column's name can stand for. "Fat" and "HRV" alone each leave two meanings open. */
export type Subject = BodyTypeKey | BuiltInKey | 'fat' | 'hrv';

const setOf = (words: string) => new Set(words.split(' '));

/** Words that do not change what a column holds. */
const FILLER = setOf(
  'total daily day per of my average avg mean level rating value amount intake consumed count ' +
    'number circumference size measurement duration am pm morning evening actual scale de ' +
    'morgens abends',
);

const LIMBS = {
  arm: 'arm, upper arm, bicep, biceps, oberarm',
  forearm: 'forearm, unterarm',
  thigh: 'thigh, oberschenkel',
  calf: 'calf, wade',
};

const onSide = (limb: string, sides: string) =>
  limb
    .split(', ')
    .flatMap((name) => sides.split(' ').map((side) => `${side} ${name}`))
    .join(', ');
const left = (limb: string) => onSide(limb, 'left links');
const right = (limb: string) => onSide(limb, 'right rechts');

/** Whole names only, so that "Weight change" and "Goal weight" are never taken for a weight. */
const NAMES: Record<Subject, string> = {
  weight:
    'weight, body weight, bodyweight, body mass, wt, gewicht, korpergewicht, poids, peso, vikt, vekt, waga, paino',
  body_fat:
    'body fat, bodyfat, bf, fat ratio, body fat ratio, korperfett, korperfettanteil, fettanteil, kfa, grasa corporal, gordura corporal, vetpercentage',
  fat: 'fat, fett, grasa, gordura, masse grasse',
  waist: 'waist, taillenumfang, tour taille, cintura',
  hips: 'hips, hip, hufte, huftumfang, hanches, tour hanches, cadera, quadril',
  chest: 'chest, bust, brust, brustumfang, poitrine, pecho, peito',
  neck: 'neck, hals, halsumfang, cou, cuello, pescoco',
  shoulders: 'shoulders, shoulder, schultern',
  abdomen: 'abdomen, belly, bauch, bauchumfang',
  arm_left: left(LIMBS.arm),
  arm_right: right(LIMBS.arm),
  forearm_left: left(LIMBS.forearm),
  forearm_right: right(LIMBS.forearm),
  thigh_left: left(LIMBS.thigh),
  thigh_right: right(LIMBS.thigh),
  calf_left: left(LIMBS.calf),
  calf_right: right(LIMBS.calf),
  height: 'height, body height, große, korpergroße, altura, estatura',
  sleep: 'sleep, asleep, slept, sleep time, time asleep, schlaf, schlafdauer, sommeil, sueno, sono',
  mood: 'mood, mood score, stimmung, humeur, animo, humor',
  energy: 'energy, energie, energia',
  stress: 'stress, estres',
  focus: 'focus, fokus, concentration, konzentration',
  water: 'water, fluid, fluids, wasser, eau, agua, acqua',
  meals: 'meals, mahlzeiten, repas, comidas',
  caffeine: 'caffeine, koffein, cafeine, cafeina',
  alcohol: 'alcohol, alcohol drinks, alcoholic drinks, alkohol, alcool',
  steps: 'steps, step, schritte, pas, pasos, passos, passi, stappen',
  heart_rate: 'heart rate, heartrate, herzfrequenz',
  resting_heart_rate: 'resting heart rate, resting hr, resting pulse, rhr, ruhepuls',
  hrv: 'hrv, heart rate variability',
  hrv_rmssd: 'rmssd, hrv rmssd, heart rate variability rmssd',
  hrv_sdnn: 'sdnn, hrv sdnn, heart rate variability sdnn',
  sleep_quality: 'sleep quality, schlafqualitat',
  pain: 'pain, pain score, schmerz, schmerzen, douleur, dolor',
};

const keyOf = (words: readonly string[]) =>
  [...new Set(words)]
    .filter((word) => !FILLER.has(word))
    .sort()
    .join(' ');

const SUBJECTS = new Map(
  (Object.keys(NAMES) as Subject[]).flatMap((subject) =>
    NAMES[subject].split(', ').map((name) => [keyOf(name.split(' ')), subject] as const),
  ),
);

export const subjectOf = (words: readonly string[]): Subject | null =>
  SUBJECTS.get(keyOf(words)) ?? null;

export const LIMB_WORDS = setOf(
  'arm arms bicep biceps forearm forearms thigh thighs calf calves oberarm unterarm oberschenkel wade',
);

/** What a scale reports besides weight. */
export const COMPOSITION_WORDS = setOf(
  'mass muscle bone fat lean lbm hydration water protein muskelmasse knochenmasse fettmasse korperwasser ' +
    'muskeln muskelanteil wasser wasseranteil',
);

/** Marks a figure that was worked out or aimed for, not measured. */
export const DERIVED_WORDS = setOf('change trend goal target difference delta loss lost gain');

const ROLES = {
  date: /\b(date|datetime|day|time|timestamp|datum|tag|fecha|data|dato|jour|dia)\b/,
  plainDate: /^(full )?(date|day|datum|fecha|data|dato)$/,
  start: /\b(start|from|onset|bedtime)\b/,
  end: /\b(end|to|wake|woke)\b/,
  birth: /\b(birth|born|birthday|birthdate|dob|geburtsdatum)\b/,
  /** These date a reading only if nothing else does. */
  otherDate: /\b(updated|modified|exported)\b/,
  time: /^(time( of (day|measurement))?|measurement time|clock|uhrzeit|zeit|heure|hora|ora|tijd)$/,
  person:
    /^((user|person|participant|patient|member|subject|profile|first)( ?(name|id))?|family members?|name|who|child|benutzer|nom|nombre|nome|naam)$/,
  id: /^id$/,
  /** In a file with one value to a row, these name it and hold it. */
  kind: /^((measurement|metric|data|record) ?(type|name)?|feature ?name|type|category|variable|tracker|name)$/,
  value: /^(value|amount|rating|rating amount|quantity|reading|wert|valeur|valor)$/,
  unit: /^(\w+ )?(unit|units|einheit|unite|unidad)$/,
  reps: /^(reps|repetitions)$/,
};

export type Role = keyof typeof ROLES;

const LONGEST_ROLE = 60;

/** Whether a column's name gives it a part other than holding readings. */
export const hasRole = (name: string, role: Role): boolean =>
  name.length <= LONGEST_ROLE && ROLES[role].test(wordsOf(name).join(' '));
