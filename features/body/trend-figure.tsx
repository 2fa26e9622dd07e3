import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { RATE_RULE, type Point } from '@/core/body';
import { daysBetween } from '@/core/dates';
import { roundTo } from '@/core/units';
import { useToday } from '@/hooks/use-today';

import { changeText, shortDate, valueFigures } from './body-text';
import type { BodyType } from './body-types';

const FRESH_DAYS = 7;

const styles = StyleSheet.create({ figure: { maxWidth: '100%' } });

interface Props {
  type: BodyType;
  trend: Point;
  weeklyRate: number | null;
}

/** The trend as a big figure, with its weekly rate. */
export function TrendFigure({ type, trend, weeklyRate }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const rate = weeklyRate === null ? null : roundTo(weeklyRate, 2);
  return (
    <Column>
      <Text variant="kicker" tone="supporting">
        {daysBetween(trend.date, today) > FRESH_DAYS
          ? t('body.trendOn', { date: shortDate(trend.date, today) })
          : t('body.trend')}
      </Text>
      <Row wrap spread gap="xxs">
        <Text testID="trend" variant="figure" maxFontSizeMultiplier={1.4} style={styles.figure}>
          {valueFigures(type, trend.value).flatMap(({ text, unit }) => [
            text,
            <Text key={unit} variant="heading" tone="supporting">{`\u00a0${unit} `}</Text>,
          ])}
        </Text>
        {rate !== null && (
          <Badge
            hue={type.hue}
            icon={rate === 0 ? 'remove' : rate > 0 ? 'trending-up' : 'trending-down'}
            label={
              rate === 0 ? t('body.steady') : t('body.rate', { change: changeText(type, rate, 2) })
            }
          />
        )}
      </Row>
      {rate === null && type.id === 'weight' && (
        <Text variant="note" tone="supporting">
          {t('body.noRate', RATE_RULE)}
        </Text>
      )}
    </Column>
  );
}
