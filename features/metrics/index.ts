import { deferredScreen } from '@/components/deferred';

export { metricLook, metricName, metricValueText, roundedAsShown } from './metric-display';
export { useMetricSeries } from './use-metric-series';
export { useMetrics } from './use-metrics';
export { useShownMetrics } from './use-shown-metrics';

export const MetricsScreen = deferredScreen(
  async () => (await import('./metrics-screen')).MetricsScreen,
);
export const MetricEditorScreen = deferredScreen(
  async () => (await import('./metric-editor-screen')).MetricEditorScreen,
);
