import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { SERVER_URL } from '@/constants/config';
import type { AppServices } from '@/services/app-services';
import { unavailableBilling } from '@/services/billing';
import { platformHealth } from '@/services/device-health';
import { files } from '@/services/files';
import { newId } from '@/services/ids';

import './content-policy';
import { joinPeers } from './peers';
import { presence } from './presence';
import { vault } from './vault';

/** The real outside world of the platform that the app runs on. */
export const platformServices: AppServices = {
  serverUrl: SERVER_URL,
  now: () => Date.now(),
  newId,
  openStorage: createAsyncStorage,
  joinPeers,
  vault,
  clearFileCopies: () => files.clearCopies(),
  presence,
  billing: unavailableBilling,
  deviceHealth: platformHealth,
};
