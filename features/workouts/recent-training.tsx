import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroCard } from '@/components/card';
import { DataCredit } from '@/components/data-credit';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { WhenLoaded } from '@/components/when-loaded';
import { RADIUS } from '@/constants/theme';
import { addDays, isWithin, spanEnding } from '@/core/dates';
import { totalsOf } from '@/core/workouts';
import { useProfile } from '@/hooks/use-profile';
import { themedStyles } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { durationText } from '@/services/format';

import { isOfKind, type Kind } from './use-workout-list';
import { useWorkouts } from './use-workouts';
import { distanceText, dotted } from './workout-display';

const WEEKS = 8;

const useStyles = themedStyles((theme) => ({
  content: { alignItems: 'flex-end' },
  bars: { height: 60, alignItems: 'flex-end' },
  bar: {
    width: 8,
    minHeight: 3,
    borderRadius: RADIUS.round,
    backgroundColor: theme.hues.action.ink,
  },
  past: { opacity: 0.3 },
}));

/** The last seven days, beside the weeks before them. */
export function RecentTraining({ kind }: { kind: Kind }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const units = useProfile().unitSystem;
  const today = useToday();
  const read = useWorkouts(spanEnding(today, WEEKS * 7));
  const workouts = read.workouts.filter((workout) => isOfKind(workout, kind));
  const weekOf = (weeksAgo: number) => {
    const week = spanEnding(addDays(today, -7 * weeksAgo), 7);
    return totalsOf(workouts.filter(({ date }) => isWithin(date, week)));
  };
  const { count, distanceM, durationS } = weekOf(0);
  const minutes = Array.from(
    { length: WEEKS },
    (_, index) => weekOf(WEEKS - 1 - index).durationS / 60,
  );
  const most = Math.max(1, ...minutes);

  return (
    <HeroCard>
      <WhenLoaded read={read}>
        <Row style={styles.content}>
          <Column accessible fill gap="xxs">
            <Text variant="kicker" tone="action">
              {t('workouts.list.lastWeek')}
            </Text>
            <Text variant="hero">
              {count > 0 ? durationText(durationS / 60) : t('workouts.list.none')}
            </Text>
            {count > 0 && (
              <Text variant="note" tone="supporting">
                {dotted(
                  t('workouts.list.count', { count }),
                  distanceM > 0 && distanceText(distanceM, units),
                )}
              </Text>
            )}
          </Column>
          {workouts.length > 0 && (
            <Column
              accessible
              role="img"
              aria-label={t('workouts.list.weeksChart', {
                count: WEEKS,
                times: minutes.map(durationText).join(', '),
              })}
              gap="xxs"
            >
              <Row gap="xxs" style={styles.bars}>
                {minutes.map((time, index) => (
                  <View
                    key={index}
                    style={[
                      styles.bar,
                      index < WEEKS - 1 && styles.past,
                      { height: `${(100 * time) / most}%` },
                    ]}
                  />
                ))}
              </Row>
              <Text centered variant="small" tone="supporting">
                {t('workouts.list.weeks', { count: WEEKS })}
              </Text>
            </Column>
          )}
        </Row>
        <DataCredit rows={workouts} />
      </WhenLoaded>
    </HeroCard>
  );
}
