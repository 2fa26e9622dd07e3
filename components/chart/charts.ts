export { Sparkline } from './sparkline';
export { TimeChart } from './time-chart';
