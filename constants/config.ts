/** The web app talks to the server that served it; a phone build is given the address. */
export const SERVER_URL: string =
  process.env.EXPO_PUBLIC_SERVER_URL ?? globalThis.location?.origin ?? '';
