import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { HeroCard } from '@/components/card';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Heading, Text } from '@/components/text';
import { Spinner } from '@/components/when-loaded';
import { useAccount } from '@/hooks/use-session';
import type { Product } from '@/services/billing';

import { PlanPicker } from './plan-picker';
import { PremiumBenefits } from './premium-benefits';
import { useCheckout } from './use-checkout';

function Checkout() {
  const { t } = useTranslation();
  const { products, offline, place, underWay, setback } = useCheckout();
  const [period, setPeriod] = useState<Product['period']>('yearly');
  const offers = products.data ?? [];
  const chosen = offers.find((product) => product.period === period) ?? offers[0];
  const offlineNotice = offline && (
    <Notice kind="offline" title={t('common.offline')} text={t('premium.offline')} />
  );

  if (products.isPending) return <Spinner />;
  if (products.isError) {
    const retry = { label: t('common.retry'), onPress: () => void products.refetch() };
    return offlineNotice || <Notice kind="error" title={t('premium.noPrices')} action={retry} />;
  }
  if (!chosen) {
    return <Notice title={t('premium.unavailable.title')} text={t('premium.unavailable.text')} />;
  }

  const disabled = offline || underWay !== null;
  const harmless = setback === 'cancelled' || setback === 'nothing';
  return (
    <Column gap="sm">
      <PlanPicker products={offers} chosen={chosen} onChoose={(plan) => setPeriod(plan.period)} />
      {offlineNotice}
      {setback && (
        <Notice kind={harmless ? 'info' : 'error'} title={t(`premium.outcomes.${setback}`)} />
      )}
      <Column>
        <Button
          label={t(`premium.subscribe.${chosen.period}`)}
          busy={underWay === 'purchase'}
          disabled={disabled}
          onPress={() => place({ kind: 'purchase', productId: chosen.id })}
        />
        <Button
          variant="plain"
          label={t('premium.restore')}
          busy={underWay === 'restore'}
          disabled={disabled}
          onPress={() => place({ kind: 'restore' })}
        />
        <Text variant="small" tone="supporting" centered>
          {t('premium.terms')}
        </Text>
      </Column>
    </Column>
  );
}

export function Paywall() {
  const { t } = useTranslation();
  const { premiumStatus } = useAccount();
  return (
    <Column gap="md">
      {premiumStatus !== 'none' && (
        <Notice kind="caution" title={t('premium.ended.title')} text={t('premium.ended.text')} />
      )}
      <HeroCard hue="energy">
        <Column gap="xxs">
          <Text variant="kicker" tone="action">
            {t('premium.kicker')}
          </Text>
          <Heading variant="hero">{t('premium.pitch')}</Heading>
          <Text variant="note" tone="supporting">
            {t('premium.pitchNote')}
          </Text>
        </Column>
        <PremiumBenefits />
      </HeroCard>
      <Checkout />
    </Column>
  );
}
