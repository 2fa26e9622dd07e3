import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ProgressTrack } from '@/components/progress-track';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { goalProgress, type GoalProgress } from '@/core/body';
import type { Goal } from '@/core/schemas';
import { useToday } from '@/hooks/use-today';
import { dateText } from '@/services/format';
import { i18n } from '@/services/i18n';

import { amountText, decimalsFor, distanceText } from './body-text';
import type { BodyType } from './body-types';
import { GoalSheet } from './goal-sheet';
import { useGoal } from './use-body-history';

const styles = StyleSheet.create({
  start: { alignSelf: 'flex-start' },
  edit: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  heading: { marginVertical: -SPACE.xs },
});

export const goalText = (type: BodyType, { direction, target, unit }: Goal): string =>
  i18n.t(direction === 'hold' ? 'body.goal.holdAt' : 'body.goal.reach', {
    target: amountText(type, { value: target, unit }),
  });

const statusText = (type: BodyType, progress: GoalProgress) =>
  i18n.t(`body.goal.states.${progress.state}`, {
    distance: distanceText(type, progress.remaining),
    margin: 'margin' in progress ? distanceText(type, progress.margin) : '',
    date: 'projectedDate' in progress ? dateText(progress.projectedDate, 'withYear') : '',
  });

interface Props {
  type: BodyType;
  trend: number;
  weeklyRate: number | null;
}

/** Progress to a type's goal, or the way to set one. */
export function GoalSection({ type, trend, weeklyRate }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { allowed, goal } = useGoal(type);
  const [editing, setEditing] = useState(false);
  if (!allowed) return null;

  const edit = () => setEditing(true);
  const precision = 10 ** -decimalsFor(trend);
  const progress =
    goal && goalProgress(goal, { today, unit: type.unit, trend, weeklyRate, precision });
  const share = progress && 'share' in progress ? progress.share : undefined;

  return (
    <View>
      {goal && progress ? (
        <Column gap="xs">
          <Row spread style={styles.heading}>
            <Tappable
              aria-label={t('body.goal.edit', { goal: goalText(type, goal) })}
              onPress={edit}
              style={styles.edit}
            >
              <Text variant="label">{goalText(type, goal)}</Text>
              <Icon name="create-outline" tone={type.hue} size={16} />
            </Tappable>
            {share !== undefined && (
              <Text variant="label" tone={type.hue}>
                {t('body.percent', { value: Math.floor(share * 100 + 1e-9) })}
              </Text>
            )}
          </Row>
          {share !== undefined && (
            <ProgressTrack label={t('body.goal.progress')} progress={share} hue={type.hue} />
          )}
          <Text variant="note" tone="supporting">
            {statusText(type, progress)}
          </Text>
        </Column>
      ) : (
        <Button
          compact
          variant="soft"
          hue={type.hue}
          icon="flag-outline"
          label={t('body.goal.set')}
          onPress={edit}
          style={styles.start}
        />
      )}
      {editing && (
        <GoalSheet type={type} goal={goal} trend={trend} onClose={() => setEditing(false)} />
      )}
    </View>
  );
}
