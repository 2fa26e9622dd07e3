import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import type { HueName, IconName } from '@/constants/theme';
import type { ExperimentStatus } from '@/core/experiments';
import type { UnitSystem } from '@/core/schemas';
import { metricName, metricValueText } from '@/features/metrics';
import { i18n } from '@/services/i18n';

import type { ExperimentWithMetrics } from './use-experiments';

/** "Sleep ≥ 7 h 30 min for 7 days" */
export const planText = (
  { experiment, metric }: ExperimentWithMetrics,
  system: UnitSystem,
): string =>
  i18n.t('experiments.plan', {
    metric: metricName(metric),
    sign: i18n.t(`experiments.signs.${experiment.operator}`),
    target: metricValueText(metric, experiment.target, system),
    days: experiment.days,
  });

const STATUS_LOOKS: Record<ExperimentStatus, { hue: HueName; icon: IconName }> = {
  planned: { hue: 'water', icon: 'calendar' },
  running: { hue: 'action', icon: 'play' },
  completed: { hue: 'plum', icon: 'checkmark' },
  abandoned: { hue: 'slate', icon: 'stop' },
};

export function StatusBadge({ status }: { status: ExperimentStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`experiments.statuses.${status}`)} {...STATUS_LOOKS[status]} />;
}
