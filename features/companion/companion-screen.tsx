import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { Paywall, usePremium } from '@/features/premium';

import { Chat } from './chat';

const styles = StyleSheet.create({ fill: { flex: 1 } });

export function CompanionScreen() {
  const { t } = useTranslation();
  const premium = usePremium();
  const workouts = (
    <Button
      compact
      variant="soft"
      label={t('companion.workouts')}
      onPress={() => router.push('/workouts')}
    />
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen tab fixed={premium} title={t('companion.title')} actions={workouts}>
        {premium ? <Chat /> : <Paywall />}
      </Screen>
    </KeyboardAvoidingView>
  );
}
