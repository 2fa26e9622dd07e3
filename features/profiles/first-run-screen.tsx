import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/button';
import { FormText } from '@/components/form-fields';
import { Notice } from '@/components/notice';
import { WelcomeFrame } from '@/components/welcome-frame';
import { Spinner } from '@/components/when-loaded';
import { newProfile } from '@/core/profiles';
import { put } from '@/core/records';
import { profileSchema } from '@/core/schemas';
import { useSave } from '@/hooks/use-save';
import { useServices } from '@/hooks/use-services';
import { useJournalMeta, useSyncStatus } from '@/hooks/use-session';
import { typedNumber, useZodForm } from '@/hooks/use-zod-form';
import { deviceLocale } from '@/services/i18n';

const formSchema = z.object({
  name: profileSchema.shape.name,
  birthYear: typedNumber(profileSchema.shape.birthYear),
});

export function FirstRunScreen() {
  const { t } = useTranslation();
  const { now, newId } = useServices();
  const save = useSave();
  const heardFromServer = useJournalMeta(({ cursor }) => cursor !== null);
  const trouble = useSyncStatus((status) => status.trouble);
  const { control, handleSubmit, formState } = useZodForm(formSchema, { name: '', birthYear: '' });

  // Until the server has answered, no profile here does not mean that the account has none.
  if (!heardFromServer) {
    return (
      <WelcomeFrame title={t('profiles.fetching.title')} text={t('profiles.fetching.text')}>
        {trouble ? (
          <Notice
            kind="offline"
            title={t(trouble === 'offline' ? 'common.offline' : 'common.errors.server')}
          />
        ) : (
          <Spinner />
        )}
      </WelcomeFrame>
    );
  }

  const create = handleSubmit(({ name, birthYear }) => {
    const unitSystem = deviceLocale.regionCode === 'US' ? 'imperial' : 'metric';
    return save([
      put(
        'profile',
        newProfile({ id: newId(), name: name.trim(), birthYear, unitSystem, createdAt: now() }),
      ),
    ]);
  });
  return (
    <WelcomeFrame title={t('profiles.firstRun.title')} text={t('profiles.firstRun.text')}>
      <FormText
        control={control}
        name="name"
        label={t('profiles.name')}
        autoComplete="given-name"
      />
      <FormText
        control={control}
        name="birthYear"
        label={t('profiles.birthYear')}
        inputMode="numeric"
        onSubmitEditing={create}
      />
      <Button label={t('profiles.firstRun.start')} busy={formState.isSubmitting} onPress={create} />
    </WelcomeFrame>
  );
}
