import { Slot } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { isPrivateInTransit } from '@/core/transport';
import { useServices } from '@/hooks/use-services';

import { preloadScreens } from './preload';
import { QueryScope } from './query-scope';
import { ShellFrame } from './shell-frame';

/** Leaves the first moments to the first screen and its first sync. */
const PRELOAD_AFTER_MS = 1000;

function Content() {
  const { t } = useTranslation();
  const { sessions, serverUrl } = useServices();
  const state = useStore(sessions.state);

  if (!isPrivateInTransit(serverUrl)) {
    return (
      <Screen>
        <Notice
          kind="error"
          title={t('common.errors.insecureTitle')}
          text={t('common.errors.insecure')}
        />
      </Screen>
    );
  }
  if (state.status === 'unreadable') {
    return (
      <Screen>
        <Notice
          kind="error"
          title={t('common.errors.notReadTitle')}
          text={t(
            state.cause === 'newerFormat' ? 'common.errors.newerFormat' : 'common.errors.notRead',
          )}
          action={{ label: t('common.retry'), onPress: sessions.reopen }}
        />
      </Screen>
    );
  }
  return (
    <QueryScope>
      <Slot />
    </QueryScope>
  );
}

export function RootLayout() {
  const ready = useStore(useServices().sessions.state, ({ status }) => status !== 'opening');

  useEffect(() => {
    if (!ready) return;
    const timer = setTimeout(preloadScreens, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [ready]);

  return (
    <ShellFrame ready={ready}>
      <Content />
    </ShellFrame>
  );
}
