import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/form-fields';

import type { ProfileControl } from './profile-form';

export function ProfileFields({
  control,
  onSubmit,
}: {
  control: ProfileControl;
  onSubmit?: () => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t('profiles.name')}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="birthYear"
        label={t('profiles.birthYear')}
        hint={t('profiles.birthYearHint')}
        inputMode="numeric"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
