export { metricLook, metricName, metricValueText } from './metric-display';
export { useMetricSeries } from './use-metric-series';
export { useMetrics } from './use-metrics';
