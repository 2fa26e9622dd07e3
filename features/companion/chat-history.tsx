import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/button';
import { HeroCard } from '@/components/card';
import { IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Heading, Text } from '@/components/text';
import { WhenLoaded } from '@/components/when-loaded';
import { localDateOf } from '@/core/dates';
import { useToday } from '@/hooks/use-today';
import { dayText } from '@/services/format';

import { ChatBubble, ThinkingBubble } from './chat-bubble';
import { useChatStyles } from './chat.styles';
import { MessageList } from './message-list';
import type { Conversation } from './use-conversation';

function Welcome({ children }: { children: ReactNode }) {
  const styles = useChatStyles();
  const { t } = useTranslation();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.welcome}
    >
      <HeroCard>
        <Row gap="sm">
          <IconTile name="sparkles" />
          <Heading variant="title">{t('companion.welcome.title')}</Heading>
        </Row>
        <Text variant="note" tone="supporting">
          {t('companion.welcome.text')}
        </Text>
      </HeroCard>
      {children}
    </ScrollView>
  );
}

interface Props {
  conversation: Conversation;
  workoutId: string | undefined;
  /** Follows the last message. */
  children: ReactNode;
}

export function ChatHistory({ conversation, workoutId, children }: Props) {
  const styles = useChatStyles();
  const { t } = useTranslation();
  const today = useToday();
  const { read, messages, waiting, showEarlier } = conversation;

  const above = (
    <WhenLoaded read={read}>
      {showEarlier && (
        <Button
          compact
          variant="soft"
          label={t('companion.earlier')}
          onPress={showEarlier}
          style={styles.earlier}
        />
      )}
    </WhenLoaded>
  );
  return (
    <Column fill>
      {messages.length === 0 ? (
        <WhenLoaded read={read}>
          <Welcome>{children}</Welcome>
        </WhenLoaded>
      ) : (
        <MessageList
          label={t('companion.conversation')}
          messages={messages}
          renderMessage={(message, previous) => (
            <ChatBubble message={message} previous={previous} />
          )}
          renderDay={(instant) => (
            <Text variant="small" tone="supporting" centered style={styles.day}>
              {dayText(localDateOf(instant), today)}
            </Text>
          )}
          subject={workoutId}
          above={above}
          below={waiting ? <ThinkingBubble /> : children}
        />
      )}
    </Column>
  );
}
