import { i18n } from '@/services/i18n';

// In order: Edge also calls itself Chrome, Chrome Safari, Android Linux, and an iPhone Mac.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Mac/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

const firstOf = (patterns: Record<string, RegExp>) =>
  Object.entries(patterns).find(([, pattern]) => pattern.test(navigator.userAgent))?.[0];

export function deviceName(): string {
  const [browser, system] = [firstOf(BROWSERS), firstOf(SYSTEMS)];
  return browser && system
    ? i18n.t('passkeys.devices.browserOn', { browser, system })
    : i18n.t('passkeys.devices.browser');
}
