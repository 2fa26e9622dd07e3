import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { IconTile } from '@/components/icon';
import { Column, Divider, Row } from '@/components/layout';
import { Heading, Text } from '@/components/text';
import type { HueName, IconName } from '@/constants/theme';
import type { ConnectMethods } from '@/core/connections';
import type { Connection, ProviderId } from '@/core/schemas';

import { ConnectionState } from './connection-state';
import { ProviderActions } from './provider-actions';

const TILES: Record<ProviderId, { name: IconName; hue: HueName }> = {
  training_platform: { name: 'analytics', hue: 'rose' },
  activity_platform: { name: 'watch', hue: 'teal' },
  strength_logger: { name: 'barbell', hue: 'sleep' },
};

export interface ProviderProps {
  provider: ProviderId;
  /** Undefined until the server has said. */
  method: ConnectMethods[ProviderId] | undefined;
  connection: Connection | undefined;
}

export function ProviderCard(props: ProviderProps) {
  const { provider, method, connection } = props;
  const { t } = useTranslation();
  const name = t(`connections.providers.${provider}.name`);

  return (
    <Card role="group" aria-label={name}>
      <Row gap="sm">
        <IconTile {...TILES[provider]} />
        <Column fill>
          <Heading level={3}>{name}</Heading>
          <Text variant="note" tone="supporting">
            {t(`connections.providers.${provider}.brings`)}
          </Text>
        </Column>
      </Row>
      <Divider />
      {connection && method !== null ? (
        <ConnectionState connection={connection} />
      ) : (
        <Text variant="note" tone="supporting">
          {method === null
            ? t('connections.notConfigured', { name })
            : t(`connections.providers.${provider}.before`)}
        </Text>
      )}
      <ProviderActions {...props} />
    </Card>
  );
}
