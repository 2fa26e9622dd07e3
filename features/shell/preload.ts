/** A phone has all of its code in the one bundle. */
export async function preloadScreens(): Promise<void> {}
