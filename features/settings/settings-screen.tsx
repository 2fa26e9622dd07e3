import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { SIZE } from '@/constants/theme';
import { AiConsentRow } from '@/features/companion';
import { LinkRow } from '@/features/more';
import { PinSettingsRow } from '@/features/profiles';
import { ReminderSettingsRow } from '@/features/reminders';
import { SignOutButton, SyncStatusRow } from '@/features/sync';
import { useProfile } from '@/hooks/use-profile';
import { useAccount } from '@/hooks/use-session';

import { DeletionRows } from './deletion-rows';
import { HideStreaksRow, UnitsRow } from './display-rows';

function ProfileRow() {
  const { t } = useTranslation();
  const { name } = useProfile();
  return (
    <ListRow
      leading={<Avatar name={name} size={SIZE.touch} />}
      title={name}
      note={t('settings.editProfile')}
      onPress={() => router.push('/profiles/edit')}
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const { email } = useAccount();
  return (
    <Screen title={t('settings.title')}>
      <RowGroup title={t('settings.groups.profile')}>
        <ProfileRow />
        <PinSettingsRow />
        <HideStreaksRow />
        <UnitsRow />
        <ReminderSettingsRow />
      </RowGroup>
      <RowGroup title={t('settings.groups.data')}>
        <SyncStatusRow />
        <LinkRow to="export" />
        <LinkRow to="import" />
      </RowGroup>
      <RowGroup title={t('settings.groups.account')}>
        <LinkRow to="passkeys" />
        <AiConsentRow />
      </RowGroup>
      <RowGroup title={t('settings.groups.deletion')}>
        <DeletionRows />
      </RowGroup>
      <SignOutButton variant="soft" />
      <Column>
        <Text variant="note" tone="supporting" centered>
          {t('settings.signedInAs', { email })}
        </Text>
        <Text variant="note" tone="supporting" centered>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </Column>
    </Screen>
  );
}
