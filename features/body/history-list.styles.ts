import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export const useHistoryStyles = themedStyles((theme) => ({
  content: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm, paddingBottom: SIZE.tabBar },
  month: { paddingTop: SPACE.md, paddingBottom: SPACE.xs, rowGap: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: theme.hairline,
    backgroundColor: theme.panel,
  },
  top: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  figures: { alignItems: 'flex-end', maxWidth: '55%' },
}));
