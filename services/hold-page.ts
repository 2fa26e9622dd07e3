/** A phone has no page that could be closed. */
export const holdPage = (): (() => void) => () => {};
