import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { Loadable } from '@/hooks/use-records';
import { useTheme } from '@/hooks/use-theme';

import { Notice } from './notice';

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xl } });

export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={useTheme().hues.action.ink}
      style={styles.spinner}
    />
  );
}

/** Shows its children once a read has finished, so that a failed one never looks like no data. */
export function WhenLoaded({ read, children }: { read: Loadable; children: ReactNode }) {
  const { t } = useTranslation();
  if (read.status === 'ready') return children;
  if (read.status === 'loading') return <Spinner />;
  return (
    <Notice
      kind="error"
      title={t('common.errors.notReadTitle')}
      text={t('common.errors.notRead')}
      action={{ label: t('common.retry'), onPress: read.retry }}
    />
  );
}
