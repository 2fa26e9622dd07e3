import type { Edit } from '@/core/records';

import { demoBody } from './body';
import { demoDailyLog } from './daily-log';
import { demoExperiments } from './experiments';
import { demoHabits } from './habits';
import type { Story } from './story';
import { demoWorkouts } from './workouts';

/** Every record of a story's profile, as a device could have written them. */
export const demoRecords = (story: Story): Edit[] =>
  [demoDailyLog, demoBody, demoHabits, demoExperiments, demoWorkouts].flatMap((generate) =>
    generate(story),
  );
