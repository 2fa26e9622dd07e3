import { useTranslation } from 'react-i18next';

import { FactRow } from '@/components/fact-row';

export const BENEFITS = [
  { key: 'companion', icon: 'chatbubble-ellipses', hue: 'action', route: '/companion' },
  { key: 'insights', icon: 'sparkles', hue: 'energy', route: '/insight' },
  { key: 'connections', icon: 'sync', hue: 'water', route: '/connections' },
] as const;

export function PremiumBenefits() {
  const { t } = useTranslation();
  return BENEFITS.map(({ key, icon, hue }) => (
    <FactRow
      prose
      key={key}
      icon={icon}
      hue={hue}
      title={t(`premium.benefits.${key}.title`)}
      note={t(`premium.benefits.${key}.note`)}
    />
  ));
}
