/**
 * The values of a form that the person changed. The others date from when it was opened, and saving
 * them would undo what another device has changed since.
 */
export const editedValues = <Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> =>
  Object.fromEntries(
    Object.entries(values).filter(([name]) => dirtyFields[name as keyof Values]),
  ) as Partial<Values>;
