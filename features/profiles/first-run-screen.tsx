import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { WelcomeFrame } from '@/components/welcome-frame';
import { Spinner } from '@/components/when-loaded';
import { put } from '@/core/records';
import { SignOutButton } from '@/features/sync';
import { useSave } from '@/hooks/use-save';
import { useServices } from '@/hooks/use-services';
import { useJournalMeta, useSyncStatus } from '@/hooks/use-session';

import { ProfileFields } from './profile-fields';
import { profileFrom, useProfileForm } from './profile-form';

function FetchingJournal() {
  const { t } = useTranslation();
  const trouble = useSyncStatus((status) => status.trouble);
  return (
    <WelcomeFrame
      title={t('profiles.fetching.title')}
      text={t('profiles.fetching.text')}
      footer={trouble && <SignOutButton />}
    >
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

export function FirstRunScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const save = useSave();
  const heardFromServer = useJournalMeta(({ cursor }) => cursor !== null);
  const { control, handleSubmit, formState } = useProfileForm();

  // Until the server has answered, no profile here does not mean that the account has none.
  if (!heardFromServer) return <FetchingJournal />;

  const create = handleSubmit((values) => save([put('profile', profileFrom(values, services))]));
  return (
    <WelcomeFrame
      title={t('profiles.firstRun.title')}
      text={t('profiles.firstRun.text')}
      footer={<SignOutButton />}
    >
      <ProfileFields control={control} onSubmit={create} />
      <Button label={t('profiles.firstRun.start')} busy={formState.isSubmitting} onPress={create} />
    </WelcomeFrame>
  );
}
