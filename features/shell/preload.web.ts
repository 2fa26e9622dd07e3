import { preloadDeferred } from '@/components/deferred';

/** Fetches the code that the first load left out. */
export async function preloadScreens(): Promise<void> {
  const entryFiles = [
    require.context('..', true, /^\.\/[^/]+\/index\.tsx?$/),
    require.context('../../components', true, /^\.\/[^/]+\/index\.tsx?$/),
  ];
  // A module runs when it is first used, and only then declares what it defers.
  for (const files of entryFiles) files.keys().forEach((file) => Object.values(files(file)));
  await preloadDeferred();
  document.documentElement.dataset.preloaded = 'true';
}
