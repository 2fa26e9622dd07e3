import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { HeroCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { PremiumStatusRow } from '@/features/premium';
import { recentPinResetText } from '@/features/profiles';
import { useProfile } from '@/hooks/use-profile';
import { useSlots } from '@/hooks/use-slots';
import { useToday } from '@/hooks/use-today';

import { LinkRow } from './link-row';

function ProfileHeader() {
  const { t } = useTranslation();
  const { name } = useProfile();
  return (
    <Tappable onPress={() => router.push('/profiles')}>
      <HeroCard>
        <Row gap="sm">
          <Avatar name={name} size={60} />
          <Column fill>
            <Text variant="title">{name}</Text>
            <Text variant="label" tone="action">
              {t('more.profiles')}
            </Text>
          </Column>
          <Icon name="swap-horizontal" tone="action" size={22} />
        </Row>
      </HeroCard>
    </Tappable>
  );
}

export function MoreScreen() {
  const { t } = useTranslation();
  const { MoreFooter } = useSlots();
  const wasReset = recentPinResetText(useProfile(), useToday());
  return (
    <Screen tab title={t('common.tabs.more')}>
      <ProfileHeader />
      {wasReset && <Notice kind="caution" title={wasReset} />}
      <RowGroup title={t('more.journal')}>
        <LinkRow to="metrics" />
        <LinkRow to="habits" />
        <LinkRow to="experiments" />
        <LinkRow to="events" />
      </RowGroup>
      <RowGroup title={t('more.training')}>
        <LinkRow to="workouts" />
        <LinkRow to="connections" />
      </RowGroup>
      <RowGroup title={t('more.account')}>
        <PremiumStatusRow />
        <LinkRow to="settings" />
        <LinkRow to="privacy" />
      </RowGroup>
      {MoreFooter && <MoreFooter />}
    </Screen>
  );
}
