import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { useServices } from '@/hooks/use-services';
import { useAccount, useJournalMeta, useSession } from '@/hooks/use-session';
import { countRows } from '@/services/journal/meta';

import { counted } from './use-sync-summary';

function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const session = useSession();
  const { email } = useAccount();
  const unsent = useJournalMeta(({ dirty, refused }) => countRows(dirty) + countRows(refused));
  return (
    <Sheet
      title={t('sync.signOut.title')}
      text={unsent > 0 ? undefined : t('sync.signOut.text', { email })}
      onClose={onClose}
    >
      {unsent > 0 && (
        <Notice
          kind="caution"
          title={t('sync.signOut.unsent', counted(unsent))}
          text={t('sync.signOut.unsentText', { email })}
        />
      )}
      <Button
        hue={unsent > 0 ? 'error' : 'action'}
        label={t(unsent > 0 ? 'sync.signOut.anyway' : 'sync.signOut.action')}
        onPress={() => sessions.signOut(session)}
      />
    </Sheet>
  );
}

/** Signs out, after saying what becomes of changes that the server does not have yet. */
export function SignOutButton({ variant = 'plain' }: { variant?: 'plain' | 'soft' }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        icon="log-out-outline"
        label={t('sync.signOut.action')}
        onPress={() => setAsking(true)}
      />
      {asking && <SignOutSheet onClose={() => setAsking(false)} />}
    </>
  );
}
