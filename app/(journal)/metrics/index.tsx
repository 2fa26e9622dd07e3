export { MetricsScreen as default } from '@/features/metrics';
