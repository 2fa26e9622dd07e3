import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/card';
import { FactRow } from '@/components/fact-row';
import { IconTile } from '@/components/icon';
import { Column } from '@/components/layout';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Heading, Text } from '@/components/text';
import { useServices } from '@/hooks/use-services';

const SECTIONS = [
  {
    name: 'kept',
    points: [
      { key: 'device', icon: 'phone-portrait', hue: 'action' },
      { key: 'server', icon: 'server', hue: 'water' },
      { key: 'health', icon: 'heart', hue: 'error' },
    ],
  },
  {
    name: 'shared',
    points: [
      { key: 'ai', icon: 'sparkles', hue: 'energy' },
      { key: 'training', icon: 'link', hue: 'teal' },
      { key: 'mail', icon: 'mail', hue: 'plum' },
      { key: 'crashes', icon: 'bandage', hue: 'slate' },
    ],
  },
  {
    name: 'yours',
    points: [
      { key: 'export', icon: 'share-outline', hue: 'water' },
      { key: 'delete', icon: 'trash', hue: 'error' },
    ],
  },
] as const;

/** Needs no account, because Health Connect can open it for someone who has none. */
export function PrivacyScreen() {
  const { t } = useTranslation();
  const host = new URL(useServices().serverUrl).hostname;
  return (
    <Screen title={t('privacy.title')}>
      {/* With no control on the page, a keyboard needs somewhere to scroll it from. */}
      <HeroCard tabIndex={0}>
        <IconTile name="shield-checkmark" size={52} />
        <Column gap="xxs">
          <Heading variant="hero">{t('privacy.promise')}</Heading>
          <Text tone="supporting">{t('privacy.text')}</Text>
        </Column>
      </HeroCard>
      {SECTIONS.map(({ name, points }) => (
        <RowGroup key={name} title={t(`privacy.sections.${name}`)}>
          {points.map(({ key, ...look }) => (
            <FactRow
              prose
              key={key}
              {...look}
              title={t(`privacy.points.${key}.title`)}
              note={t(`privacy.points.${key}.note`, { host })}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
