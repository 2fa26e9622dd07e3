import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { WorkoutSummaryCard } from '@/features/workouts';
import { useTheme } from '@/hooks/use-theme';
import { dateText } from '@/services/format';

import { useChatStyles } from './chat.styles';
import { ReplyText } from './reply-text';
import type { Message } from './use-conversation';

function QuestionText({ message: { text, hadAttachment, workoutDate } }: { message: Message }) {
  const { t } = useTranslation();
  return (
    <>
      <Text selectable>{text}</Text>
      {(hadAttachment || workoutDate !== null) && (
        <Row wrap gap="xxs">
          {workoutDate !== null && (
            <Badge
              hue="done"
              icon="barbell"
              label={t('companion.link.marker', { date: dateText(workoutDate) })}
            />
          )}
          {hadAttachment && <Badge hue="done" icon="attach" label={t('companion.attach.marker')} />}
        </Row>
      )}
    </>
  );
}

export function ChatBubble({ message, previous }: { message: Message; previous?: Message }) {
  const styles = useChatStyles();
  const { t } = useTranslation();
  const { role, createdAt, workoutId, workoutDate } = message;
  const own = role === 'user';
  // The card leads the answers about a workout, so it can be read while the first is on its way.
  const newSubject = previous?.workoutId !== workoutId || previous.date !== message.date;
  return (
    <View testID={`${role}-message`} style={styles.message}>
      <View style={[styles.bubble, styles[role]]}>
        <Row spread gap="md">
          <Text variant="small" tone="action">
            {t(own ? 'companion.you' : 'companion.title')}
          </Text>
          <Text variant="small" tone="supporting">
            {dateText(createdAt, 'time')}
          </Text>
        </Row>
        {own ? <QuestionText message={message} /> : <ReplyText reply={message} />}
      </View>
      {newSubject && workoutId !== null && workoutDate !== null && (
        <WorkoutSummaryCard workoutId={workoutId} date={workoutDate} />
      )}
    </View>
  );
}

export function ThinkingBubble() {
  const styles = useChatStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.message}>
      <Row role="status" aria-live="polite" style={[styles.bubble, styles.assistant]}>
        <ActivityIndicator aria-hidden color={useTheme().hues.action.ink} />
        <Text variant="note" tone="supporting">
          {t('companion.thinking')}
        </Text>
      </Row>
    </View>
  );
}
