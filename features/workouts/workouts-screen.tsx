import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/button';
import { ChoiceChips } from '@/components/chip';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { SPACE } from '@/constants/theme';
import { useRecordMonths } from '@/hooks/use-records';

import { FirstWorkout } from './first-workout';
import { ImportProblem } from './import-problem';
import { RecentTraining } from './recent-training';
import { useFitImport } from './use-fit-import';
import { KINDS, type Kind } from './use-workout-list';
import { WorkoutList } from './workout-list';

const styles = StyleSheet.create({
  equal: { flexGrow: 1 },
  filter: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs, paddingBottom: SPACE.xxs },
});

const openConnections = () => router.push('/connections');
const yearOf = (month: string) => month.slice(0, 4);

export function WorkoutsScreen() {
  const { t } = useTranslation();
  const fitImport = useFitImport();
  const months = useRecordMonths('workout');
  const [kind, setKind] = useState<Kind>('all');
  const [choosingYear, setChoosingYear] = useState(false);
  const [pastYear, setPastYear] = useState<string | null>(null);
  if (months.length === 0) return <FirstWorkout {...fitImport} />;

  const years = [...new Set(months.map(yearOf))].reverse();
  const header = pastYear ? (
    <Notice
      title={t('workouts.list.upTo', { year: pastYear })}
      action={{ label: t('workouts.list.backToLatest'), onPress: () => setPastYear(null) }}
    />
  ) : (
    <>
      <RecentTraining kind={kind} />
      <Row wrap>
        <Button
          compact
          icon="document-attach"
          label={t('workouts.import.action')}
          busy={fitImport.busy}
          onPress={fitImport.start}
          style={styles.equal}
        />
        <Button
          compact
          variant="soft"
          icon="link"
          label={t('workouts.list.connections')}
          onPress={openConnections}
          style={styles.equal}
        />
      </Row>
      <ImportProblem problem={fitImport.problem} />
    </>
  );

  return (
    <Screen
      fixed
      title={t('workouts.title')}
      actions={
        years.length > 1 && (
          <IconButton
            icon="calendar-outline"
            label={t('workouts.list.goToYear')}
            onPress={() => setChoosingYear(true)}
          />
        )
      }
    >
      <Column style={styles.filter}>
        <ChoiceChips
          label={t('workouts.list.filter')}
          choices={KINDS.map((value) => ({ value, label: t(`workouts.list.filters.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </Column>
      <WorkoutList
        kind={kind}
        key={pastYear}
        months={months.filter((month) => !pastYear || yearOf(month) <= pastYear)}
        header={header}
      />
      {choosingYear && (
        <Sheet title={t('workouts.list.goToYear')} onClose={() => setChoosingYear(false)}>
          <ChoiceChips
            label={t('workouts.list.year')}
            choices={years.map((year) => ({ value: year, label: year }))}
            value={pastYear ?? years[0] ?? null}
            onChange={(year) => {
              setPastYear(year === years[0] ? null : year);
              setChoosingYear(false);
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}
