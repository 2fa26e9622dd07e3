import { useEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import type { IMessage } from 'react-native-gifted-chat';

import { ChatList } from '@/components/chat-list';
import { SPACE } from '@/constants/theme';

import type { Message } from './use-conversation';

type Item = IMessage & { message: Message };

const PERSON = { _id: 'user' };
const NO_AVOIDING = { enabled: false };
const MEASURED_MS = 100;
const nothing = () => null;

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACE.md } });

interface Props {
  label: string;
  /** Newest first. */
  messages: readonly Message[];
  renderMessage: (message: Message, previous: Message | undefined) => ReactElement;
  renderDay: (instant: number | Date) => ReactElement;
  /** When it changes, the list returns to its end. */
  subject: string | undefined;
  above: ReactElement;
  below: ReactNode;
}

/** gifted-chat's own toolbar wipes a draft, so this has none. */
export function MessageList({ label, messages, subject, above, below, ...props }: Props) {
  const list = useRef<FlatList<Item>>(null);
  const newest = messages[0]?.id;
  const revealed = useRef(newest);
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [subject]);

  /** Brings a new message into view from its first line, however long it is. */
  function reveal(id: string) {
    if (id !== newest || id === revealed.current) return;
    revealed.current = id;
    // The list learns the message's height just after the message does.
    setTimeout(() => list.current?.scrollToIndex({ index: 0, viewPosition: 1 }), MEASURED_MS);
  }

  const items = messages.map((message): Item => ({
    _id: message.id,
    text: message.text,
    createdAt: message.createdAt,
    user: { _id: message.role },
    message,
  }));
  return (
    <ChatList
      messages={items}
      user={PERSON}
      messagesContainerRef={list as RefObject<FlatList<Item>>}
      renderMessage={({ currentMessage: { message }, previousMessage }) => (
        <View onLayout={() => reveal(message.id)}>
          {props.renderMessage(message, previousMessage?.message)}
        </View>
      )}
      renderDay={({ createdAt }) => props.renderDay(createdAt)}
      renderFooter={() => below}
      renderInputToolbar={nothing}
      isDayAnimationEnabled={false}
      // On a phone the app's root has a provider, and the screen makes room for the keyboard.
      disableKeyboardProvider={Platform.OS !== 'web'}
      keyboardAvoidingViewProps={NO_AVOIDING}
      listProps={{
        role: 'log',
        'aria-label': label,
        tabIndex: 0,
        initialNumToRender: 6,
        onScrollToIndexFailed: nothing,
        contentContainerStyle: styles.content,
        ListFooterComponent: above,
      }}
    />
  );
}
