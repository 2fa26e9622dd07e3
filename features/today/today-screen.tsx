import { useRoute } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/button';
import { CircleBackdrop } from '@/components/circle-backdrop';
import { Screen } from '@/components/screen';
import { WhenLoaded } from '@/components/when-loaded';
import type { LocalDate } from '@/core/dates';
import { BodyDayCard } from '@/features/body';
import { DayEvents } from '@/features/events';
import { HabitsDayCard } from '@/features/habits';
import { useShownMetrics } from '@/features/metrics';
import { PasskeyOffer } from '@/features/passkeys';
import { SyncNotice } from '@/features/sync';
import { WorkoutsDayCard } from '@/features/workouts';
import { useRecords } from '@/hooks/use-records';

import { BelowTheFold } from './below-the-fold';
import { DateBar } from './date-bar';
import { DateStrip } from './date-strip';
import { DayHero } from './day-hero';
import { DayLog } from './day-log';
import { TodayHeader } from './today-header';
import { useShownDate } from './use-shown-date';

function Day({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const entries = useRecords('entry', { from: date, to: date });
  const metrics = useShownMetrics(date);
  return (
    <WhenLoaded read={entries}>
      <DayHero date={date} metrics={metrics} />
      <DayEvents date={date} />
      <DayLog date={date} metrics={metrics} />
      <BelowTheFold>
        <HabitsDayCard date={date} />
        <BodyDayCard date={date} />
        <WorkoutsDayCard date={date} />
        <PasskeyOffer />
        <Button
          variant="soft"
          icon="add"
          label={t('today.addMetric')}
          onPress={() => router.push('/metrics/new')}
        />
      </BelowTheFold>
    </WhenLoaded>
  );
}

export function TodayScreen() {
  const { date } = useShownDate();
  const page = useRef<ScrollView>(null);
  const { params } = useRoute();
  // Only the top says which day is being logged, so each link to a day leads there.
  useEffect(() => void page.current?.scrollTo({ y: 0, animated: false }), [params]);

  return (
    <>
      <Screen tab scrollRef={page} backdrop={<CircleBackdrop />}>
        <TodayHeader />
        <DateBar />
        <DateStrip />
        <Day date={date} />
      </Screen>
      <SyncNotice />
    </>
  );
}
