import { localDateOf } from '@/core/dates';
import { put, remove, type Draft } from '@/core/records';
import type { Measurement } from '@/core/schemas';
import { timeOfDayOf } from '@/core/times';
import { useProfile } from '@/hooks/use-profile';
import { useSave } from '@/hooks/use-save';
import { useServices } from '@/hooks/use-services';
import { i18n } from '@/services/i18n';

import type { Entered } from './use-readings-form';

const EDITABLE = ['value', 'unit', 'date', 'time'] as const;

/** The writes of readings. Each resolves to whether it was saved, and offers Undo. */
export function useSaveReadings() {
  const save = useSave();
  const { now, newId } = useServices();
  const profileId = useProfile().id;

  const rowOf = (entered: Entered): Draft<'measurement'> => ({
    ...entered,
    id: newId(),
    profileId,
    sortKey: now(),
    source: 'manual',
    externalId: null,
    importId: null,
  });

  /** A reading of today that was given no time was taken now. */
  const timed = (entered: Entered) =>
    entered.time === null && entered.date === localDateOf(now())
      ? { ...entered, time: timeOfDayOf(now()) }
      : entered;

  return {
    add: (readings: Entered[]) =>
      save(
        readings.map((entered) => put('measurement', rowOf(timed(entered)))),
        i18n.t('body.form.saved', { count: readings.length }),
      ),

    /** A corrected reading is the person's own: undoing the import that brought it leaves it. */
    async correct(old: Measurement, entered: Entered) {
      if (EDITABLE.every((field) => old[field] === entered[field])) return true;
      const row = { ...rowOf(entered), sortKey: old.sortKey };
      const edits =
        old.date === entered.date
          ? [put('measurement', { ...row, id: old.id })]
          : [remove('measurement', old), put('measurement', row)];
      return save(edits, i18n.t('body.form.changed'));
    },

    erase: (old: Measurement) => save([remove('measurement', old)], i18n.t('body.form.deleted')),
  };
}
