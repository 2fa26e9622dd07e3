import { deferredScreen } from '@/components/deferred';

export const SignInScreen = deferredScreen(
  async () => (await import('./sign-in-screen')).SignInScreen,
);
export const VerifyScreen = deferredScreen(
  async () => (await import('./verify-screen')).VerifyScreen,
);
