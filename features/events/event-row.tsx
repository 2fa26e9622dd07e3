import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';
import type { HueName, IconName } from '@/constants/theme';
import { daysBetween } from '@/core/dates';
import type { JournalEvent } from '@/core/schemas';
import { useToday } from '@/hooks/use-today';
import { spanText } from '@/services/format';

export const EVENT_LOOKS: Record<JournalEvent['type'], { hue: HueName; icon: IconName }> = {
  illness: { hue: 'caution', icon: 'thermometer' },
  travel: { hue: 'water', icon: 'airplane' },
  other: { hue: 'slate', icon: 'bookmark' },
};

const EXCERPT_LENGTH = 80;

function excerptOf(note: string): string {
  const characters = [...note.replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, EXCERPT_LENGTH).join('');
  return characters.length > EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

export function EventRow({ event }: { event: JournalEvent }) {
  const { t } = useTranslation();
  const when = t('events.when', {
    span: spanText({ from: event.startDate, to: event.endDate }, useToday()),
    count: daysBetween(event.startDate, event.endDate) + 1,
  });
  return (
    <ListRow
      {...EVENT_LOOKS[event.type]}
      title={t(`events.types.${event.type}`)}
      note={event.note ? `${excerptOf(event.note)}\n${when}` : when}
      onPress={() => router.push(`/events/${event.id}`)}
    />
  );
}
