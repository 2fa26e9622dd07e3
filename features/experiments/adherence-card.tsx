import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { ProgressTrack } from '@/components/progress-track';
import { Heading, Text } from '@/components/text';
import { adherence, experimentStatus, plannedSpan } from '@/core/experiments';
import { dailySeries, type EntryDraft } from '@/core/metrics';
import { metricLook, metricValueText } from '@/features/metrics';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { spanText } from '@/services/format';

import { planText, StatusBadge } from './experiment-display';
import type { ExperimentWithMetrics } from './use-experiments';

export function AdherenceCard({
  entries,
  ...plan
}: ExperimentWithMetrics & { entries: readonly EntryDraft[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const { unitSystem } = useProfile();
  const { experiment, metric } = plan;
  const { hue } = metricLook(metric);
  const status = experimentStatus(experiment, today);
  const { elapsed, met, notLogged, share } = adherence(
    experiment,
    dailySeries(metric, entries),
    today,
    (value) => metricValueText(metric, value, unitSystem),
  );
  const percent = Math.round(share * 100);
  const summary = t('experiments.adherence.met', { met, count: elapsed, percent });

  return (
    <HeroCard hue={hue}>
      <Row wrap spread>
        <StatusBadge status={status} />
        <Text variant="label" tone="supporting">
          {spanText(plannedSpan(experiment), today)}
        </Text>
      </Row>
      <Heading>{planText(plan, unitSystem)}</Heading>
      {elapsed > 0 ? (
        <Column gap="xs">
          <Column>
            <Text variant="kicker" tone="supporting">
              {t('experiments.adherence.title')}
            </Text>
            <Text variant="figure">{t('experiments.adherence.percent', { percent })}</Text>
          </Column>
          <ProgressTrack label={t('experiments.adherence.title')} progress={share} hue={hue} />
          <Text tone="supporting">
            {notLogged > 0
              ? t('experiments.adherence.withBlanks', { summary, notLogged })
              : summary}
          </Text>
        </Column>
      ) : (
        <Text tone="supporting">
          {t(status === 'planned' ? 'experiments.notStarted' : 'experiments.neverStarted')}
        </Text>
      )}
    </HeroCard>
  );
}
