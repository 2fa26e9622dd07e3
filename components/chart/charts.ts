export { ScatterChart } from './scatter-chart';
export { Sparkline } from './sparkline';
export { TimeChart } from './time-chart';
