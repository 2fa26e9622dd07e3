const stay = () => undefined;

/** On a phone the navigator sees every way out of a form. */
export const useBrowserExits = (_unsaved: boolean): { stay: () => void } => ({ stay });
