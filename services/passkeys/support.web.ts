export const passkeysSupported = (): boolean => 'PublicKeyCredential' in globalThis;
