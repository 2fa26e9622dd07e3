import type { PgTable } from 'drizzle-orm/pg-core';

import type { RecordType } from '@/core/records';
import { profiles } from '@/server/account/tables';
import { goals, measurements, measurementTypes } from '@/server/body/tables';
import { chatMessages } from '@/server/companion/tables';
import { connections } from '@/server/connections/tables';
import { experiments } from '@/server/experiments/tables';
import { habitChecks, habits } from '@/server/habits/tables';
import { fileImports } from '@/server/import/tables';
import { comparisons } from '@/server/insight/tables';
import { entries, events, metrics } from '@/server/journal/tables';
import { workouts, workoutTargets } from '@/server/workouts/tables';

export const RECORD_TABLES: Record<RecordType, PgTable> = {
  profile: profiles,
  metric: metrics,
  event: events,
  habit: habits,
  measurementType: measurementTypes,
  goal: goals,
  comparison: comparisons,
  fileImport: fileImports,
  experiment: experiments,
  connection: connections,
  entry: entries,
  habitCheck: habitChecks,
  measurement: measurements,
  workout: workouts,
  workoutTarget: workoutTargets,
  chatMessage: chatMessages,
};
