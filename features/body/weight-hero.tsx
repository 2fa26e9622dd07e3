import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { HeroCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Divider, Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Heading, Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { changeOver, glanceAt, weeklyRate } from '@/core/body';
import { useToday } from '@/hooks/use-today';
import { dayText } from '@/services/format';

import { amountText, changeText } from './body-text';
import { GlanceLine, useContentWidth } from './glance-line';
import { GoalSection } from './goal-section';
import { TrendFigure } from './trend-figure';
import type { TypeOverview } from './use-body-overview';

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center' },
  fact: { flexGrow: 1 },
});

export function WeightHero({ type, history, onAdd }: TypeOverview & { onAdd: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const width = useContentWidth() - 2 * SPACE.gutter;
  const trend = history.trend.at(-1);
  const latest = history.readings.at(-1);
  const rate = weeklyRate(history.days, today);
  const openDetail = () => router.push('/body/weight');

  if (!latest) {
    return (
      <HeroCard>
        <Text variant="kicker" tone="action">
          {type.name}
        </Text>
        <Heading variant="hero">{t('body.empty.title')}</Heading>
        <Text tone="supporting">{t('body.empty.text')}</Text>
        <Button icon="add" label={t('body.addWeight')} onPress={onAdd} />
      </HeroCard>
    );
  }

  const facts = [
    { name: dayText(latest.date, today), value: amountText(type, latest) },
    ...[7, 30].flatMap((days) => {
      const change = changeOver(history.trend, today, days);
      return change
        ? { name: t('body.stats.days', { days }), value: changeText(type, change.difference) }
        : [];
    }),
  ];

  return (
    <HeroCard>
      <Row spread wrap>
        <Heading>{type.name}</Heading>
        <Button compact icon="add" label={t('body.addWeight')} onPress={onAdd} />
      </Row>
      {trend ? (
        <>
          {/* A larger target for fingers; keyboards and screen readers use the row below. */}
          <Tappable role="none" accessible={false} tabIndex={-1} onPress={openDetail}>
            <Column gap="sm">
              <TrendFigure type={type} trend={trend} weeklyRate={rate} />
              <GlanceLine
                points={glanceAt(history.trend, today)}
                hue={type.hue}
                width={width}
                height={64}
              />
            </Column>
          </Tappable>
          <GoalSection type={type} trend={trend.value} weeklyRate={rate} />
        </>
      ) : (
        <Text tone="supporting">{t('body.onlySickDays')}</Text>
      )}
      <Divider />
      <Tappable
        aria-label={[
          t('body.weightHistory'),
          ...facts.map(({ name, value }) => t('common.labelled', { label: name, value })),
        ].join(', ')}
        onPress={openDetail}
        style={styles.footer}
      >
        <Row fill wrap>
          {facts.map(({ name, value }) => (
            <Column key={name} style={styles.fact}>
              <Text variant="small" tone="supporting">
                {name}
              </Text>
              <Text variant="strong">{value}</Text>
            </Column>
          ))}
        </Row>
        <Icon name="chevron-forward" tone="action" />
      </Tappable>
    </HeroCard>
  );
}
