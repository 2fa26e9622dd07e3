import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/button';
import { IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import type { HueName, IconName } from '@/constants/theme';
import type { Workout } from '@/core/schemas';
import { workoutName } from '@/features/workouts';
import { useToday } from '@/hooks/use-today';
import { dayText, numberText } from '@/services/format';

import { ATTACHMENT_LOOKS } from './attach-sheet';
import { useComposerStyles } from './composer.styles';
import type { Attachment } from './pick-attachment';
import { useComposer } from './use-composer';

interface ExtraProps {
  icon: IconName;
  hue: HueName;
  title: string;
  note: string;
  removeLabel: string;
  onRemove: () => void;
}

function Extra({ icon, hue, title, note, removeLabel, onRemove }: ExtraProps) {
  return (
    <Row style={useComposerStyles().extra}>
      <IconTile name={icon} hue={hue} size={32} />
      <Column fill>
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" tone="supporting">
          {note}
        </Text>
      </Column>
      <IconButton plain icon="close" tone="supporting" label={removeLabel} onPress={onRemove} />
    </Row>
  );
}

export function LinkedWorkout({ workout }: { workout: Workout }) {
  const { t } = useTranslation();
  const composer = useComposer();
  return (
    <Extra
      icon="barbell"
      hue="action"
      title={workoutName(workout)}
      note={dayText(workout.date, useToday())}
      removeLabel={t('companion.link.remove')}
      onRemove={() => composer.edit({ workout: null })}
    />
  );
}

export function AttachedFile({ attachment: { kind, name, size } }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const composer = useComposer();
  const kilobytes = Math.ceil(size / 1024);
  return (
    <Extra
      {...ATTACHMENT_LOOKS[kind]}
      title={name}
      note={
        kilobytes < 1000
          ? t('companion.attach.size.kb', { size: kilobytes })
          : t('companion.attach.size.mb', { size: numberText(kilobytes / 1024) })
      }
      removeLabel={t('companion.attach.remove')}
      onRemove={() => composer.edit({ attachment: null })}
    />
  );
}
