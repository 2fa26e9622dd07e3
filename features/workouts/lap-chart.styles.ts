import { SPACE, TYPE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

const LABEL_HEIGHT = TYPE.small.lineHeight ?? 0;

export const useLapChartStyles = themedStyles((theme) => ({
  chart: {
    flexDirection: 'row',
    gap: 6,
    paddingTop: SPACE.xs,
    paddingBottom: LABEL_HEIGHT + SPACE.xxs,
  },
  axis: { width: 36 },
  tickLabel: { position: 'absolute', right: 0, marginBottom: -LABEL_HEIGHT / 2 },
  plot: { flexGrow: 1, flexDirection: 'row', height: 168 },
  smallPlot: { height: 64 },
  gridline: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: theme.hairline },
  slot: { flexBasis: 0, justifyContent: 'flex-end', alignItems: 'center' },
  bar: {
    width: '88%',
    minHeight: 3,
    borderRadius: 2,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
  },
  number: { position: 'absolute', top: '100%', width: 32, marginTop: SPACE.xxs },
  band: { position: 'absolute', left: 0, right: 0 },
  bandFill: { backgroundColor: theme.hues.action.wash },
  bandEdges: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: theme.hues.done.base },
  easy: { backgroundColor: theme.outline, opacity: 0.4 },
  work: { backgroundColor: theme.hues.action.ink },
  hit: { backgroundColor: theme.hues.action.ink },
  miss: {
    backgroundColor: theme.hues.energy.wash,
    borderWidth: 1.5,
    borderColor: theme.hues.energy.ink,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.xxs },
  swatch: { width: 12, height: 12, borderRadius: 3 },
}));
