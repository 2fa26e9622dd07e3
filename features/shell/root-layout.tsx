import { Slot } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { preloadDeferred } from '@/components/deferred';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { isPrivateInTransit } from '@/core/transport';
import { useServices } from '@/hooks/use-services';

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
    // A phone has all of its code in the one bundle.
    if (!ready || Platform.OS !== 'web') return;
    const timer = setTimeout(preloadDeferred, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [ready]);

  return (
    <ShellFrame ready={ready}>
      <Content />
    </ShellFrame>
  );
}
