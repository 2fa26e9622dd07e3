import { SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

const BUBBLE_RADIUS = 22;
const TAIL_RADIUS = 6;

export const useChatStyles = themedStyles((theme) => ({
  disclaimer: {
    minHeight: SIZE.touch + SPACE.xxs,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.xxs,
    borderBottomWidth: 1,
    borderBottomColor: theme.hairline,
  },
  // In the dark an inset is lighter than the bubbles on it.
  backdrop: { backgroundColor: theme.dark ? theme.page : theme.inset },
  welcome: { flexGrow: 1, justifyContent: 'space-between', padding: SPACE.md, paddingBottom: 0 },
  day: { paddingTop: SPACE.md, paddingBottom: SPACE.xxs },
  earlier: { alignSelf: 'center', marginTop: SPACE.md },
  message: { gap: SPACE.sm, paddingVertical: 6 },
  bubble: {
    maxWidth: '86%',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderRadius: BUBBLE_RADIUS,
    borderWidth: 1,
    borderColor: theme.hairline,
  },
  user: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: theme.hues.action.wash,
  },
  assistant: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: theme.panel,
  },
  suggestions: { alignItems: 'flex-end', paddingTop: SPACE.sm, paddingBottom: SPACE.xxs },
  suggestion: {
    paddingVertical: SPACE.xxs,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.panel,
  },
}));
