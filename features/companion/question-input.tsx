import { useTranslation } from 'react-i18next';
import {
  Platform,
  TextInput,
  type TextInputKeyPressEvent,
  type TextInputProps,
} from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { useComposerStyles } from './composer.styles';

/** Enter sends from a real keyboard. On a touch screen it is the only way to start a line. */
function sendsWith({ nativeEvent }: TextInputKeyPressEvent): boolean {
  if (Platform.OS !== 'web' || matchMedia('(pointer: coarse)').matches) return false;
  const { key, shiftKey, isComposing } = nativeEvent as KeyboardEvent;
  return key === 'Enter' && !shiftKey && !isComposing;
}

export function QuestionInput({ onEnter, ...props }: TextInputProps & { onEnter: () => void }) {
  const styles = useComposerStyles();
  const { t } = useTranslation();
  return (
    <TextInput
      {...props}
      multiline
      aria-label={t('companion.composer.label')}
      placeholderTextColor={useTheme().text.quiet}
      onKeyPress={(event) => {
        if (!sendsWith(event)) return;
        event.preventDefault();
        onEnter();
      }}
      style={styles.input}
    />
  );
}
