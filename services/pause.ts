/** Lets the screen draw and answer touches in the middle of long work. */
export const pause = (): Promise<void> => new Promise((resume) => setTimeout(resume));
