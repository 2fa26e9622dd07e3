import { useState } from 'react';

import { Column } from '@/components/layout';
import { useAccount } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-today';

import { ChatComposer } from './chat-composer';
import { ChatDisclaimer } from './chat-disclaimer';
import { ChatHistory } from './chat-history';
import { ChatNotices } from './chat-notices';
import { useChatStyles } from './chat.styles';
import { ConsentSheet } from './consent-sheet';
import { SuggestedQuestions } from './suggested-questions';
import { useComposer } from './use-composer';
import { useConversation } from './use-conversation';
import { useLinkedWorkout } from './use-linked-workout';

export function Chat() {
  const styles = useChatStyles();
  const composer = useComposer();
  const today = useToday();
  const { aiConsent } = useAccount();
  const { workout, tooOld } = useLinkedWorkout();
  const conversation = useConversation(workout);
  const [consenting, setConsenting] = useState(false);

  const send = () => composer.send(today, workout?.id);
  const ask = () => (aiConsent ? send() : setConsenting(true));
  function askSuggested(text: string) {
    composer.edit({ text });
    ask();
  }

  return (
    <>
      <ChatDisclaimer canClear={conversation.messages.length > 0 && !conversation.waiting} />
      <Column fill style={styles.backdrop}>
        <ChatHistory conversation={conversation} workoutId={workout?.id}>
          <SuggestedQuestions
            workout={workout}
            messages={conversation.messages}
            onPick={askSuggested}
          />
        </ChatHistory>
        <ChatComposer workout={workout} onSend={ask}>
          <ChatNotices workoutTooOld={tooOld} onRetry={ask} />
        </ChatComposer>
      </Column>
      {consenting && (
        <ConsentSheet
          subject={workout && { workoutId: workout.id }}
          onAgreed={send}
          onClose={() => setConsenting(false)}
        />
      )}
    </>
  );
}
