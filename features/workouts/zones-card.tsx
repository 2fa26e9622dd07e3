import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { RADIUS, type HueName } from '@/constants/theme';
import { clockText, type Breakdown, type ZoneTime } from '@/core/workouts';
import { themedStyles, useTheme } from '@/hooks/use-theme';

import { percentText } from './figure-text';

const ZONE_HUES: readonly HueName[] = ['slate', 'water', 'done', 'energy', 'mood', 'rose'];

const useStyles = themedStyles((theme) => ({
  track: { height: 8, borderRadius: RADIUS.round, backgroundColor: theme.inset },
  fill: { height: 8, minWidth: 8, borderRadius: RADIUS.round },
  name: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  figure: { flexShrink: 0 },
  share: { minWidth: 34, textAlign: 'right' },
}));

function ZoneRow({ zone, seconds, share, fromBpm: from, toBpm: to }: ZoneTime) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { base } = useTheme().hues[ZONE_HUES[zone] ?? 'slate'];
  const name = zone === 0 ? t('workouts.zones.below') : t('workouts.zones.zone', { zone });
  const limits =
    (from ?? to)
      ? t(`workouts.zones.${!from ? 'upTo' : to ? 'between' : 'from'}`, { from, to })
      : null;
  const [time, percent] = [clockText(seconds), percentText(share * 100, 0)];

  return (
    <Column
      accessible
      role="group"
      aria-label={[name, limits, time, percent].filter(Boolean).join(', ')}
      gap="xxs"
    >
      <Row>
        <View style={styles.name}>
          <Text variant="label">{name}</Text>
          <Text variant="small" tone="supporting">
            {limits}
          </Text>
        </View>
        <Text variant="label" style={styles.figure}>
          {time}
        </Text>
        <Text variant="small" tone="supporting" style={[styles.figure, styles.share]}>
          {percent}
        </Text>
      </Row>
      <View style={styles.track}>
        {seconds > 0 && (
          <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor: base }]} />
        )}
      </View>
    </Column>
  );
}

export function ZonesCard({ zones, missing }: Pick<Breakdown, 'zones' | 'missing'>) {
  const { t } = useTranslation();
  return (
    <Card title={t('workouts.zones.title')}>
      {zones?.map((zone) => <ZoneRow key={zone.zone} {...zone} />) ?? (
        <Text variant="note" tone="supporting">
          {t(
            missing.includes('heartRate') ? 'workouts.missing.heartRate' : 'workouts.missing.zones',
          )}
        </Text>
      )}
    </Card>
  );
}
