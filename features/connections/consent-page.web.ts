export const RETURN_TO = 'web';

/** The tab itself goes there, which no pop-up blocker stops. The answer returns in the address. */
export async function openConsentPage(url: string): Promise<null> {
  location.assign(url);
  return null;
}
