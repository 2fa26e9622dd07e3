import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { RADIUS, SPACE } from '@/constants/theme';
import { changeBetween, tileLine } from '@/core/body';
import { themedStyles } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { dayText } from '@/services/format';

import { amountText, changeText, shortDate } from './body-text';
import { GlanceLine, useContentWidth } from './glance-line';
import type { TypeOverview } from './use-body-overview';

const GAP = 10;
const PADDING = 14;
const ONE_COLUMN_FONT_SCALE = 1.4;

const useStyles = themedStyles((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: {
    flexGrow: 1,
    padding: PADDING,
    gap: SPACE.xxs,
    borderRadius: RADIUS.card,
    backgroundColor: theme.panel,
    boxShadow: theme.depth.resting,
  },
  name: { minWidth: 0 },
  foot: { marginTop: 'auto' },
}));

function TypeTile({ type, history, width }: TypeOverview & { width: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const latest = history.readings.at(-1);
  const { points, isTrend } = tileLine(history, today);
  const change = changeBetween(points[0], points.at(-1));

  return (
    <Tappable
      onPress={() => router.push(`/body/${type.id}`)}
      style={[styles.tile, { flexBasis: width - PADDING, maxWidth: width }]}
    >
      <Row spread>
        <Text variant="label" tone={type.hue} style={styles.name}>
          {type.name}
        </Text>
        <Icon name="chevron-forward" tone="quiet" size={14} />
      </Row>
      {latest && <Text variant="title">{amountText(type, latest)}</Text>}
      <Column gap="xxs" style={styles.foot}>
        <GlanceLine points={points} hue={type.hue} width={width - 2 * PADDING} height={32} />
        {change && <Text variant="label">{changeText(type, change.difference)}</Text>}
        <Text variant="small" tone="quiet">
          {change
            ? t(isTrend ? 'body.stats.trendSince' : 'body.stats.since', {
                date: shortDate(change.since, today),
              })
            : latest
              ? dayText(latest.date, today)
              : t('body.noReadings')}
        </Text>
      </Column>
    </Tappable>
  );
}

export function TypeTiles({ overviews }: { overviews: readonly TypeOverview[] }) {
  const styles = useStyles();
  const columns = useWindowDimensions().fontScale < ONE_COLUMN_FONT_SCALE ? 2 : 1;
  const width = (useContentWidth() + GAP) / columns - GAP;
  return (
    <View style={styles.grid}>
      {overviews.map((overview) => (
        <TypeTile key={overview.type.id} {...overview} width={width} />
      ))}
    </View>
  );
}
