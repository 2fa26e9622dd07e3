import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export const useStepperStyles = themedStyles((theme) => ({
  box: {
    minHeight: SIZE.control,
    padding: 5,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.panel,
  },
  largeBox: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.md, borderRadius: SPACE.lg },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: theme.hues.action.wash,
    userSelect: 'none',
  },
  largeButton: { height: SIZE.control, width: 48, borderRadius: RADIUS.inset },
  figures: { justifyContent: 'center', rowGap: 0 },
  figure: { alignItems: 'baseline', justifyContent: 'center', maxWidth: '100%', rowGap: 0 },
  input: {
    maxWidth: '100%',
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    padding: 0,
    textAlign: 'right',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
