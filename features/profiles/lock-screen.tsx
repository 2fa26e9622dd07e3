import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { HeroCard } from '@/components/card';
import { CircleBackdrop } from '@/components/circle-backdrop';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Heading, Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import type { Profile } from '@/core/schemas';
import { SignOutButton } from '@/features/sync';
import { useProfiles } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';

import { PinCheck } from './pin-check';
import { recentPinResetText } from './pin-reset-text';
import { useProfileAccess } from './profile-access';
import { WelcomePicker } from './profiles-screen';

const styles = StyleSheet.create({
  // High on the page, where the keypad leaves it in view.
  card: { marginTop: SPACE.xl },
  who: { alignItems: 'center', paddingVertical: SPACE.xs },
});

export function LockScreen({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { open } = useProfileAccess();
  const hasOthers = useProfiles().length > 1;
  const wasReset = recentPinResetText(profile, useToday());
  const [switching, setSwitching] = useState(false);
  if (switching) return <WelcomePicker />;

  return (
    <Screen backdrop={<CircleBackdrop />}>
      <HeroCard style={styles.card}>
        <Column gap="xs" style={styles.who}>
          <Avatar name={profile.name} size={72} />
          <Heading level={1} variant="title" centered>
            {profile.name}
          </Heading>
          <Text tone="supporting" centered>
            {t('profiles.lock.text')}
          </Text>
        </Column>
        <PinCheck profile={profile} onPassed={() => open(profile)} />
      </HeroCard>
      {wasReset && <Notice kind="caution" title={wasReset} />}
      {hasOthers ? (
        <Button
          variant="soft"
          icon="people"
          label={t('profiles.switch')}
          onPress={() => setSwitching(true)}
        />
      ) : (
        <SignOutButton />
      )}
    </Screen>
  );
}
