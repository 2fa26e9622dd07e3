import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/button';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { MAX_QUESTION_LENGTH } from '@/core/chat';
import type { Workout } from '@/core/schemas';

import { AttachSheet } from './attach-sheet';
import { useComposerStyles } from './composer.styles';
import { AttachedFile, LinkedWorkout } from './composer-extras';
import { LinkWorkoutSheet } from './link-workout-sheet';
import { QuestionInput } from './question-input';
import { useComposer, useDraft } from './use-composer';
import { WhatIsSentButton } from './what-is-sent-button';

interface Props {
  workout: Workout | undefined;
  onSend: () => void;
  /** Stands above the field. */
  children: ReactNode;
}

export function ChatComposer({ workout, onSend, children }: Props) {
  const styles = useComposerStyles();
  const { t } = useTranslation();
  const composer = useComposer();
  const { text, attachment, sendingSince } = useDraft((draft) => draft);
  const [focused, setFocused] = useState(false);
  const [sheet, setSheet] = useState<'attach' | 'link' | null>(null);

  const sending = sendingSince !== null;
  const excess = text.trim().length - MAX_QUESTION_LENGTH;
  const ready = !sending && text.trim() !== '' && excess <= 0;

  return (
    <View style={styles.dock}>
      {children}
      {excess > 0 && (
        <Notice kind="error" title={t('companion.composer.tooLong', { count: excess })} />
      )}
      <View style={[styles.box, focused && styles.focused]}>
        {workout && <LinkedWorkout workout={workout} />}
        {attachment && !sending && <AttachedFile attachment={attachment} />}
        <QuestionInput
          // While it is under way the question shows as a message, and it returns here if that fails.
          value={sending ? '' : text}
          readOnly={sending}
          placeholder={t(`companion.composer.${workout ? 'workoutPlaceholder' : 'placeholder'}`)}
          onChangeText={(typed) => composer.edit({ text: typed })}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onEnter={() => ready && onSend()}
        />
        <Row gap="xxs">
          <IconButton
            plain
            icon="attach"
            label={t('companion.attach.button')}
            disabled={sending}
            onPress={() => setSheet('attach')}
          />
          <IconButton
            plain
            icon="barbell-outline"
            label={t('companion.link.button')}
            disabled={sending}
            onPress={() => setSheet('link')}
          />
          <Row fill style={styles.disclosure}>
            <WhatIsSentButton subject={workout && { workoutId: workout.id }} />
          </Row>
          <IconButton
            plain
            icon="arrow-up"
            tone="onInk"
            label={t('companion.composer.send')}
            disabled={!ready}
            onPress={onSend}
            style={styles.send}
          />
        </Row>
      </View>
      {sheet === 'attach' && <AttachSheet onClose={() => setSheet(null)} />}
      {sheet === 'link' && <LinkWorkoutSheet onClose={() => setSheet(null)} />}
    </View>
  );
}
