import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { remove } from '@/core/records';
import { usePremium } from '@/features/premium';
import { useProfile } from '@/hooks/use-profile';
import { useProfiles } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useServices } from '@/hooks/use-services';
import { useAccount, useIsOffline, useSession } from '@/hooks/use-session';
import { errorText } from '@/services/error-text';
import { showToast } from '@/services/toasts';

import { DeletionSheet } from './deletion-sheet';

function DeleteProfile({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const save = useSave();
  const offline = useIsOffline();
  const erase = async () => {
    if (await save([remove('profile', profile)])) {
      showToast({ text: t('settings.deleteProfile.done') });
    }
  };
  return (
    <DeletionSheet
      profiles={[profile]}
      title={t('settings.deleteProfile.question', { name: profile.name })}
      text={t('settings.deleteProfile.text')}
      confirmLabel={t('settings.deleteProfile.confirm')}
      onConfirm={erase}
      onClose={onClose}
    >
      {offline && (
        <Notice
          kind="offline"
          title={t('common.offline')}
          text={t('settings.deleteProfile.offline')}
        />
      )}
    </DeletionSheet>
  );
}

function DeleteAccount({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const session = useSession();
  const profiles = useProfiles();
  const { premiumPeriod } = useAccount();
  const subscribed = usePremium() && premiumPeriod !== null;
  const deletion = useMutation({
    mutationFn: () => session.api.delete('/account'),
    onSuccess: () => sessions.forgetDeleted(session),
  });
  return (
    <DeletionSheet
      profiles={profiles}
      title={t('settings.deleteAccount.question')}
      text={t('settings.deleteAccount.text', { count: profiles.length })}
      confirmLabel={t('settings.deleteAccount.confirm')}
      busy={deletion.isPending}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      {subscribed && <Notice kind="caution" title={t('settings.deleteAccount.subscription')} />}
      {deletion.isError && <Notice kind="error" title={errorText(deletion.error)} />}
    </DeletionSheet>
  );
}

export function DeletionRows() {
  const { t } = useTranslation();
  const isOnlyProfile = useProfiles().length === 1;
  const [asking, setAsking] = useState<'profile' | 'account' | null>(null);
  const close = () => setAsking(null);
  return (
    <>
      <ListRow
        icon="person-remove"
        hue="error"
        title={t('settings.deleteProfile.title')}
        note={t('settings.deleteProfile.note')}
        onPress={() => setAsking('profile')}
      />
      <ListRow
        icon="trash"
        hue="error"
        title={t('settings.deleteAccount.title')}
        note={t('settings.deleteAccount.note')}
        onPress={() => setAsking('account')}
      />
      {asking === 'account' && <DeleteAccount onClose={close} />}
      {asking === 'profile' && !isOnlyProfile && <DeleteProfile onClose={close} />}
      {asking === 'profile' && isOnlyProfile && (
        <Sheet
          title={t('settings.lastProfile.title')}
          text={t('settings.lastProfile.text')}
          onClose={close}
        >
          <Button
            variant="soft"
            hue="error"
            label={t('settings.lastProfile.action')}
            onPress={() => setAsking('account')}
          />
        </Sheet>
      )}
    </>
  );
}
