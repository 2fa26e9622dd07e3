import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export const useStyles = themedStyles((theme) => ({
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.lg,
  },
  footer: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: theme.hairline,
  },
}));
