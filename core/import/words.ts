const PLAIN = /^[ -~]*$/;

/** Text for comparing: lower case, single spaces, and no accents or full-width forms. */
export function plainText(text: string): string {
  const simple = PLAIN.test(text) ? text : text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return simple.toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Puts spaces into names written as TotalSteps or weight_kg. */
export const spaced = (name: string): string =>
  name.replace(/([a-z]{3})([A-Z])/g, '$1 $2').replace(/_/g, ' ');

export const wordsOf = (name: string): string[] =>
  plainText(spaced(name)).match(/%|[^\0-/:-@[-`{-~]+/g) ?? [];
