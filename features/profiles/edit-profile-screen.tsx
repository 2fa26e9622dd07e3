import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Screen } from '@/components/screen';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { editedValues } from '@/hooks/edited-values';
import { useProfile } from '@/hooks/use-profile';

import { ProfileFields } from './profile-fields';
import { useProfileForm } from './profile-form';
import { useUpdateProfile } from './use-update-profile';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const update = useUpdateProfile();
  const { control, handleSubmit, formState } = useProfileForm(useProfile());
  const { leave, question } = useLeaveGuard(formState.isDirty);
  const { dirtyFields } = formState;

  const submit = handleSubmit(async ({ name, birthYear }) => {
    if (await update(editedValues({ name, birthYear }, dirtyFields))) leave();
  });
  return (
    <Screen title={t('profiles.edit')}>
      <Card>
        <ProfileFields control={control} onSubmit={submit} />
      </Card>
      <Button label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />
      {question}
    </Screen>
  );
}
