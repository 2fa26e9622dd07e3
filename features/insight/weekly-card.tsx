import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Inset } from '@/components/card';
import { Icon, IconTile } from '@/components/icon';
import { Column, Divider, Row } from '@/components/layout';
import { ProgressTrack } from '@/components/progress-track';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { daysBetween } from '@/core/dates';
import { MIN_TREND_DAYS, MIN_WEEK_VALUES, WEEK_DAYS, type Week } from '@/core/trends';
import type { Series } from '@/hooks/series';
import { dateText } from '@/services/format';

import { lastComparedDay, type Period } from './period';
import { weeklySummary } from './weekly-summary';

const styles = StyleSheet.create({
  weeks: { alignItems: 'stretch' },
  week: { flexGrow: 1, flexBasis: 116, padding: SPACE.sm, gap: 0 },
});

function WeekTile({ week, series }: { week: Week; series: Series }) {
  const { t } = useTranslation();
  return (
    <Inset testID="week" style={styles.week}>
      <Text variant="small" tone="supporting">
        {t('common.span', { from: dateText(week.span.from), to: dateText(week.span.to) })}
      </Text>
      {week.mean !== null && week.logged >= MIN_WEEK_VALUES ? (
        <Text variant="value">{series.format(week.mean)}</Text>
      ) : (
        <Text variant="strong" tone="supporting">
          {t('insight.weekly.tooFew')}
        </Text>
      )}
      <Text variant="small" tone="supporting">
        {t('insight.weekly.logged', { logged: week.logged, days: WEEK_DAYS })}
      </Text>
    </Inset>
  );
}

function SeriesWeeks({ series, period }: { series: Series; period: Period }) {
  const { t } = useTranslation();
  const { current, previous, change, loggedDays, tooNew } = weeklySummary(series, period);
  const end = lastComparedDay(series, period);
  const notes = [
    daysBetween(previous.span.from, end) >= 2 * WEEK_DAYS && t('insight.weekly.sickSkipped'),
    end < period.span.to && t('insight.weekly.todayOpen'),
  ].filter(Boolean);

  return (
    <Column role="group" aria-label={series.name} gap="xs">
      <Row gap="sm">
        <IconTile name={series.icon} hue={series.hue} />
        <Column fill>
          <Text variant="strong">{series.name}</Text>
          {change ? (
            <Row gap="xxs">
              <Icon name={change.icon} size={15} />
              <Text variant="note" tone="supporting">
                <Text variant="label">{change.headline}</Text> {change.amount}
              </Text>
            </Row>
          ) : (
            <Text variant="note" tone="supporting">
              {tooNew
                ? t('insight.empty.tooNew')
                : t('insight.weekly.withheld', { needed: MIN_WEEK_VALUES })}
            </Text>
          )}
        </Column>
      </Row>
      {tooNew ? (
        <>
          <ProgressTrack
            label={t('insight.empty.tooNew')}
            progress={loggedDays / MIN_TREND_DAYS}
            hue={series.hue}
          />
          <Text variant="small" tone="supporting">
            {t('insight.weekly.logged', { logged: loggedDays, days: MIN_TREND_DAYS })}
          </Text>
        </>
      ) : (
        <>
          <Row wrap style={styles.weeks}>
            <WeekTile week={previous} series={series} />
            <WeekTile week={current} series={series} />
          </Row>
          {notes.length > 0 && (
            <Text variant="small" tone="supporting">
              {notes.join(' ')}
            </Text>
          )}
        </>
      )}
    </Column>
  );
}

export function WeeklyCard({ chosen, period }: { chosen: readonly Series[]; period: Period }) {
  const { t } = useTranslation();
  return (
    <Card testID="week-over-week" title={t('insight.weekly.title')}>
      {chosen.map((series, index) => (
        <Fragment key={series.id}>
          {index > 0 && <Divider />}
          <SeriesWeeks series={series} period={period} />
        </Fragment>
      ))}
    </Card>
  );
}
