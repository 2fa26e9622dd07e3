import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';

export const BENEFITS = [
  { key: 'companion', icon: 'chatbubble-ellipses', hue: 'action', route: '/companion' },
  { key: 'insights', icon: 'sparkles', hue: 'energy', route: '/insight' },
  { key: 'connections', icon: 'sync', hue: 'water', route: '/connections' },
] as const;

export function PremiumBenefits() {
  const { t } = useTranslation();
  return BENEFITS.map(({ key, icon, hue }) => (
    <Row key={key} gap="sm">
      <IconTile name={icon} hue={hue} size={38} />
      <Column fill>
        <Text variant="label">{t(`premium.benefits.${key}.title`)}</Text>
        <Text variant="note" tone="supporting">
          {t(`premium.benefits.${key}.note`)}
        </Text>
      </Column>
    </Row>
  ));
}
