import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/button';
import { FormText } from '@/components/form-fields';
import { ConfirmSheet } from '@/components/sheet';
import { customTypeId } from '@/core/body';
import { put, remove } from '@/core/records';
import { measurementTypeSchema, type MeasurementType } from '@/core/schemas';
import { convert, isUnit } from '@/core/units';
import { useProfile } from '@/hooks/use-profile';
import { useSave } from '@/hooks/use-save';
import { useServices } from '@/hooks/use-services';
import { useZodForm } from '@/hooks/use-zod-form';
import { i18n } from '@/services/i18n';

import type { BodyType } from './body-types';
import { FormSheet } from './form-sheet';
import { useBodyTypes } from './use-body-types';

const comparable = (name: string) => name.normalize().trim().toLowerCase();

/** `unitInUse` is that of the type's readings, which any new unit must convert from. */
const schemaFor = (others: readonly BodyType[], unitInUse: string | undefined) =>
  z.object({
    name: measurementTypeSchema.shape.name
      .trim()
      .refine(
        (name) => !others.some((other) => comparable(other.name) === comparable(name)),
        i18n.t('body.custom.taken'),
      ),
    unit: measurementTypeSchema.shape.unit
      .trim()
      .overwrite((unit) => (isUnit(unit.toLowerCase()) ? unit.toLowerCase() : unit))
      .refine(
        (unit) => convert(1, unitInUse ?? unit, unit) !== null,
        i18n.t('body.custom.unitFixed'),
      ),
  });

interface Props {
  /** The type to change. Without one, the sheet makes a type and opens it. */
  editing?: MeasurementType;
  readingCount?: number;
  onClose: () => void;
}

export function CustomTypeSheet({ editing, readingCount = 0, onClose }: Props) {
  const { t } = useTranslation();
  const save = useSave();
  const { newId } = useServices();
  const profileId = useProfile().id;
  const others = useBodyTypes().filter(({ id }) => id !== editing?.id);
  const [deleting, setDeleting] = useState(false);
  const { control, handleSubmit, formState } = useZodForm(
    schemaFor(others, readingCount > 0 ? editing?.unit : undefined),
    { name: editing?.name ?? '', unit: editing?.unit ?? '' },
  );

  const submit = handleSubmit(async ({ name, unit }) => {
    const named = customTypeId(profileId, name);
    // A type that was renamed still has the id of its first name.
    const id = editing?.id ?? (others.some((other) => other.id === named) ? newId() : named);
    if (!(await save([put('measurementType', { id, profileId, name, unit })]))) return;
    onClose();
    if (!editing) router.push(`/body/${id}`);
  });

  function erase(custom: MeasurementType) {
    onClose();
    router.dismissTo('/body');
    return save(
      async (read) => {
        const edits = [remove('measurementType', custom)];
        for (const kind of ['goal', 'measurement'] as const) {
          for (const row of await read(kind, profileId)) {
            if (row.type === custom.id) edits.push(remove(kind, row));
          }
        }
        return edits;
      },
      t('body.custom.deleted', { name: custom.name }),
    );
  }

  if (editing && deleting) {
    return (
      <ConfirmSheet
        title={t('body.custom.deleteTitle', { name: editing.name })}
        text={t('body.custom.deleteText', { count: readingCount })}
        confirmLabel={t('common.delete')}
        onConfirm={() => erase(editing)}
        onClose={() => setDeleting(false)}
      />
    );
  }
  return (
    <FormSheet
      title={t(editing ? 'body.custom.edit' : 'body.custom.new')}
      text={editing ? undefined : t('body.custom.text')}
      unsaved={formState.isDirty}
      onClose={onClose}
    >
      <FormText control={control} name="name" label={t('body.custom.name')} />
      <FormText
        control={control}
        name="unit"
        label={t('body.form.unit')}
        hint={t('body.custom.unitHint')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Button label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />
      {editing && (
        <Button
          variant="soft"
          hue="error"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => (readingCount > 0 ? setDeleting(true) : erase(editing))}
        />
      )}
    </FormSheet>
  );
}
