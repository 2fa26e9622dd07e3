import { body } from './body';
import { common } from './common';
import { companion } from './companion';
import { connections } from './connections';
import { crash } from './crash';
import { dataExport } from './data-export';
import { dataImport } from './data-import';
import { deviceHealth } from './device-health';
import { events } from './events';
import { experiments } from './experiments';
import { habits } from './habits';
import { insight } from './insight';
import { metrics } from './metrics';
import { more } from './more';
import { passkeys } from './passkeys';
import { premium } from './premium';
import { privacy } from './privacy';
import { profiles } from './profiles';
import { reminders } from './reminders';
import { settings } from './settings';
import { signIn } from './sign-in';
import { sync } from './sync';
import { today } from './today';
import { workouts } from './workouts';

export const en = {
  body,
  common,
  companion,
  connections,
  crash,
  dataExport,
  dataImport,
  deviceHealth,
  events,
  experiments,
  habits,
  insight,
  metrics,
  more,
  passkeys,
  premium,
  privacy,
  profiles,
  reminders,
  settings,
  signIn,
  sync,
  today,
  workouts,
};
