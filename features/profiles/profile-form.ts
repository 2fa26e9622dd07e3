import { z } from 'zod';

import { birthYearsIn, hashPin, newProfile, PIN_LENGTH } from '@/core/profiles';
import type { Draft } from '@/core/records';
import { profileSchema, type Profile } from '@/core/schemas';
import { useToday } from '@/hooks/use-today';
import { useZodForm } from '@/hooks/use-zod-form';
import type { AppServices } from '@/services/app-services';
import { readNumber } from '@/services/format';
import { deviceLocale, i18n } from '@/services/i18n';

function formSchema(thisYear: number) {
  const years = birthYearsIn(thisYear);
  const isPossible = (year: number | null) =>
    year === null || (Number.isInteger(year) && year >= years.earliest && year <= years.latest);
  return z
    .object({
      name: z.string().trim().pipe(profileSchema.shape.name),
      birthYear: z
        .string()
        .trim()
        .transform((text) => (text === '' ? null : (readNumber(text) ?? NaN)))
        .refine(isPossible, i18n.t('profiles.birthYearRange', years)),
      pin: z.string().regex(new RegExp(`^(\\d{${PIN_LENGTH}})?$`), i18n.t('profiles.pin.digits')),
      pinAgain: z.string(),
    })
    .refine(({ pin, pinAgain }) => pin === '' || pin === pinAgain, {
      path: ['pinAgain'],
      error: i18n.t('profiles.pin.mismatch'),
    });
}

type ProfileValues = z.output<ReturnType<typeof formSchema>>;

export function useProfileForm(profile?: Profile) {
  const thisYear = Number(useToday().slice(0, 4));
  return useZodForm(formSchema(thisYear), {
    name: profile?.name ?? '',
    birthYear: String(profile?.birthYear ?? ''),
    pin: '',
    pinAgain: '',
  });
}

export type ProfileControl = ReturnType<typeof useProfileForm>['control'];

export function profileFrom(
  { name, birthYear, pin }: ProfileValues,
  { newId, now }: Pick<AppServices, 'newId' | 'now'>,
): Draft<'profile'> {
  const unitSystem = deviceLocale.regionCode === 'US' ? 'imperial' : 'metric';
  return {
    ...newProfile({ id: newId(), name, birthYear, unitSystem, createdAt: now() }),
    pinHash: pin === '' ? null : hashPin(pin, newId()),
  };
}
