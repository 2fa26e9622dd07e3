export { MetricEditorScreen as default } from '@/features/metrics';
