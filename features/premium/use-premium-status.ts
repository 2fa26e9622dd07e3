import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-session';
import { dateText } from '@/services/format';

import { usePremium } from './use-premium';

/** The account's standing in a few words. */
export function usePremiumStatus(): string {
  const { t } = useTranslation();
  const { premiumStatus, premiumPeriod, premiumExpiresAt } = useAccount();
  const premium = usePremium();

  if (premiumStatus === 'none') return t('premium.status.none');
  if (premiumExpiresAt === null) return t(`premium.status.${premium ? 'active' : 'ended'}`);
  const date = dateText(premiumExpiresAt, 'withYear');
  if (!premium) return t('premium.status.endedOn', { date });
  if (premiumStatus === 'grace') return t('premium.status.graceUntil', { date });
  return premiumPeriod
    ? t('premium.status.planUntil', { plan: t(`premium.periods.${premiumPeriod}`), date })
    : t('premium.status.activeUntil', { date });
}
