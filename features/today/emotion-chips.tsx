import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/button';
import { Chip } from '@/components/chip';
import { Row } from '@/components/layout';
import { toggleEmotion } from '@/core/metrics';

import type { DayEditor } from './use-metric-day';

const ALWAYS_OFFERED = 3;

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });

export function EmotionChips({ chosen, editor }: { chosen: string[]; editor: DayEditor }) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const names = new Map(Object.entries(t('today.emotions', { returnObjects: true })));
  // An imported day can hold emotions that are not on the list.
  const offered = [...new Set([...names.keys(), ...chosen])].filter(
    (emotion, index) => expanded || index < ALWAYS_OFFERED || chosen.includes(emotion),
  );

  return (
    <Row wrap gap="xxs" role="group" aria-label={t('today.emotionsLabel')}>
      {offered.map((emotion) => (
        <Chip
          key={emotion}
          hue="mood"
          label={names.get(emotion) ?? emotion}
          selected={chosen.includes(emotion)}
          onPress={() => editor.apply((day) => toggleEmotion(day, emotion))}
          style={styles.chip}
        />
      ))}
      <IconButton
        plain
        tone="supporting"
        icon={expanded ? 'chevron-up' : 'ellipsis-horizontal'}
        label={t(expanded ? 'today.fewerEmotions' : 'today.moreEmotions')}
        aria-expanded={expanded}
        onPress={() => setExpanded(!expanded)}
      />
    </Row>
  );
}
