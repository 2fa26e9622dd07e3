import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormText } from '@/components/form-fields';
import { Screen } from '@/components/screen';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { put } from '@/core/records';
import { useSave } from '@/hooks/use-save';
import { useServices } from '@/hooks/use-services';

import { useProfileAccess } from './profile-access';
import { ProfileFields } from './profile-fields';
import { profileFrom, useProfileForm } from './profile-form';

const SECRET_DIGITS = { secureTextEntry: true, inputMode: 'numeric', autoComplete: 'off' } as const;

export function NewProfileScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const save = useSave();
  const { open } = useProfileAccess();
  const { control, handleSubmit, formState } = useProfileForm();
  const { question } = useLeaveGuard(formState.isDirty);
  const hasPin = useWatch({ control, name: 'pin' }) !== '';

  const create = handleSubmit(async (values) => {
    const profile = profileFrom(values, services);
    if (await save([put('profile', profile)])) open(profile);
  });
  return (
    <Screen title={t('profiles.add.title')}>
      <Card>
        <ProfileFields control={control} />
        <FormText
          control={control}
          name="pin"
          label={t('profiles.pin.label')}
          hint={t('profiles.add.pinHint')}
          {...SECRET_DIGITS}
        />
        {hasPin && (
          <FormText
            control={control}
            name="pinAgain"
            label={t('profiles.pin.again')}
            onSubmitEditing={create}
            {...SECRET_DIGITS}
          />
        )}
      </Card>
      <Button label={t('profiles.add.create')} busy={formState.isSubmitting} onPress={create} />
      {question}
    </Screen>
  );
}
