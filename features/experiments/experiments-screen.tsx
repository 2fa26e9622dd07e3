import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/add-button';
import { ListRow } from '@/components/list-row';
import { EmptyState } from '@/components/notice';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { groupBy } from '@/core/collections';
import { experimentStatus, plannedSpan } from '@/core/experiments';
import { metricLook } from '@/features/metrics';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { spanText } from '@/services/format';

import { planText } from './experiment-display';
import { useExperiments } from './use-experiments';

const STATUS_ORDER = ['running', 'planned', 'completed', 'abandoned'] as const;

const create = () => router.push('/experiments/new');

export function ExperimentsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { unitSystem } = useProfile();
  const byStatus = groupBy(useExperiments(), ({ experiment }) =>
    experimentStatus(experiment, today),
  );

  return (
    <Screen
      title={t('experiments.title')}
      actions={<AddButton label={t('experiments.add')} onPress={create} />}
    >
      {byStatus.size === 0 && (
        <EmptyState
          title={t('experiments.empty.title')}
          text={t('experiments.empty.text')}
          action={{ label: t('experiments.empty.action'), onPress: create }}
        />
      )}
      {STATUS_ORDER.filter((status) => byStatus.has(status)).map((status) => (
        <RowGroup key={status} title={t(`experiments.statuses.${status}`)}>
          {byStatus.get(status)?.map((item) => (
            <ListRow
              key={item.experiment.id}
              {...metricLook(item.metric)}
              title={item.experiment.title}
              note={`${planText(item, unitSystem)}\n${spanText(plannedSpan(item.experiment), today)}`}
              onPress={() => router.push(`/experiments/${item.experiment.id}`)}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
