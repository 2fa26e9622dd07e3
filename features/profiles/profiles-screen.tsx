import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { WelcomeFrame } from '@/components/welcome-frame';
import { SignOutButton } from '@/features/sync';
import { useProfile } from '@/hooks/use-profile';

import { ProfileList } from './profile-list';

export function ProfilesScreen() {
  const { t } = useTranslation();
  const { id } = useProfile();
  return (
    <Screen title={t('profiles.picker.title')}>
      <Text tone="supporting">{t('profiles.picker.text')}</Text>
      <ProfileList current={{ id, onPress: () => router.dismissTo('/') }} />
      <Button
        icon="person-add"
        label={t('profiles.add.title')}
        onPress={() => router.push('/profiles/new')}
      />
    </Screen>
  );
}

/** The picker while no profile is open. */
export function WelcomePicker() {
  const { t } = useTranslation();
  return (
    <WelcomeFrame
      title={t('profiles.picker.who')}
      text={t('profiles.picker.text')}
      footer={<SignOutButton />}
    >
      <ProfileList />
    </WelcomeFrame>
  );
}
