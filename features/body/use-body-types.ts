import { BODY_TYPE_KEYS } from '@/core/body';
import { defaultUnit, dimensionOf, type Unit } from '@/core/units';
import { usePreference } from '@/hooks/use-preference';
import { useProfile } from '@/hooks/use-profile';
import { useRecords } from '@/hooks/use-records';

import { builtInType, customType, type BodyType, type ShownUnits } from './body-types';

const NONE_CHOSEN: Partial<ShownUnits> = {};

/** The profile's metric or imperial units, unless others were chosen under that setting. */
export function useShownUnits(): [ShownUnits, (unit: Unit) => void] {
  const { unitSystem } = useProfile();
  const [chosen, choose] = usePreference(`body.units.${unitSystem}`, NONE_CHOSEN);
  const units: ShownUnits = {
    mass: defaultUnit('mass', unitSystem),
    length: defaultUnit('length', unitSystem),
    percent: '%',
    ...chosen,
  };
  const chooseUnit = (unit: Unit) => {
    const dimension = dimensionOf(unit);
    choose({ ...chosen, [dimension]: unit });
  };
  return [units, chooseUnit];
}

export function useWeightType(): BodyType {
  const [units] = useShownUnits();
  return builtInType('weight', units);
}

/** Every type, used or not: the built-in ones in their order, then the profile's own by name. */
export function useBodyTypes(): readonly BodyType[] {
  const [units] = useShownUnits();
  const { rows } = useRecords('measurementType');
  return [
    ...BODY_TYPE_KEYS.map((key) => builtInType(key, units)),
    ...rows.map(customType).sort((a, b) => a.name.localeCompare(b.name)),
  ];
}
