import { deferredScreen } from '@/components/deferred';

export const ExperimentsScreen = deferredScreen(
  async () => (await import('./views')).ExperimentsScreen,
);
export const ExperimentFormScreen = deferredScreen(
  async () => (await import('./views')).ExperimentFormScreen,
);
export const ExperimentScreen = deferredScreen(
  async () => (await import('./views')).ExperimentScreen,
);
