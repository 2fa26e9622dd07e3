import { Platform } from 'react-native';

import { FONT, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export const useComposerStyles = themedStyles((theme) => ({
  dock: {
    gap: SPACE.xs,
    padding: SPACE.sm,
    paddingTop: SPACE.xs,
  },
  box: {
    padding: 6,
    borderRadius: 26,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.panel,
  },
  focused: { borderColor: theme.hues.action.ink, boxShadow: `0 0 0 1px ${theme.hues.action.ink}` },
  input: {
    minHeight: SIZE.touch,
    maxHeight: 3 * SIZE.touch,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 11,
    fontSize: 16,
    lineHeight: 22,
    fontFamily: FONT.medium,
    // A phone's field grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
    color: theme.text.main,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  extra: {
    marginBottom: SPACE.xxs,
    paddingLeft: SPACE.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
    backgroundColor: theme.inset,
  },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    paddingRight: SPACE.xs,
  },
  disclosure: { justifyContent: 'flex-end' },
  send: { borderRadius: RADIUS.round, backgroundColor: theme.hues.action.ink },
}));
