// Other imports run at first use. This runs on preloading, which spares the first chart the wait.
import 'react-native-gifted-charts';

export { ScatterChart } from './scatter-chart';
export { Sparkline } from './sparkline';
export { TimeChart } from './time-chart';
