import { lazy, Suspense, useState, type ComponentType, type ReactNode } from 'react';

import { pause } from '@/services/pause';

import { Spinner } from './when-loaded';

const loaders: (() => Promise<unknown>)[] = [];

/** A component whose code stays out of the first load. */
export function deferred<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  fallback: ReactNode = null,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  const remember = async () => (loaded = await load());
  // `lazy` remembers a failed fetch for good, so a retry needs a new one.
  const attempt = () =>
    lazy(() =>
      remember().then(
        (component) => ({ default: component }),
        (error: unknown) => {
          Lazy = attempt();
          throw error;
        },
      ),
    );
  let Lazy = attempt();
  loaders.push(remember);

  return function Deferred(props: Props) {
    // Once the code is here it renders at once; `lazy` would still show the fallback first.
    const [Component] = useState(() => loaded ?? Lazy);
    return (
      <Suspense fallback={fallback}>
        <Component {...props} />
      </Suspense>
    );
  };
}

export const deferredScreen = <Props extends object>(load: () => Promise<ComponentType<Props>>) =>
  deferred(load, <Spinner />);

/** Fetches deferred code one piece at a time, so that it opens at once and works offline. */
export async function preloadDeferred(): Promise<void> {
  for (let load = loaders.shift(); load; load = loaders.shift()) {
    // A piece that fails here is fetched again when it is shown.
    await load().catch(() => undefined);
    await pause();
  }
}
