import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, HeroCard } from '@/components/card';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Heading, Text } from '@/components/text';
import { useAccount } from '@/hooks/use-session';

import { Paywall } from './paywall';
import { BENEFITS } from './premium-benefits';
import { usePremium } from './use-premium';
import { usePremiumStatus } from './use-premium-status';

function Membership() {
  const { t } = useTranslation();
  const { premiumStatus, premiumPeriod } = useAccount();
  const status = usePremiumStatus();
  return (
    <>
      <HeroCard hue="energy">
        <Column gap="xxs">
          <Text variant="kicker" tone="action">
            {t('premium.kicker')}
          </Text>
          <Heading variant="hero">{t('premium.active')}</Heading>
          <Text tone="supporting">{status}</Text>
        </Column>
      </HeroCard>
      {premiumStatus === 'grace' && (
        <Notice kind="caution" title={t('premium.grace.title')} text={t('premium.grace.text')} />
      )}
      <Card title={t('premium.included')}>
        {BENEFITS.map(({ key, route, ...look }) => (
          <ListRow
            key={key}
            {...look}
            title={t(`premium.benefits.${key}.title`)}
            note={t(`premium.benefits.${key}.note`)}
            onPress={() => router.dismissTo(route)}
          />
        ))}
      </Card>
      {premiumPeriod && (
        <Text variant="note" tone="supporting" centered>
          {t('premium.manage')}
        </Text>
      )}
    </>
  );
}

export function PremiumScreen() {
  const { t } = useTranslation();
  return <Screen title={t('premium.title')}>{usePremium() ? <Membership /> : <Paywall />}</Screen>;
}
