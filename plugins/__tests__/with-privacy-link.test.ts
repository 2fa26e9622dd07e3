import { execFileSync } from 'node:child_process';

import { expect, test } from 'vitest';

import withPrivacyLink from '@/plugins/with-privacy-link';

/** The activity that `expo prebuild` starts from. */
const template = execFileSync('tar', [
  '-xzOf',
  'node_modules/expo/template.tgz',
  'package/android/app/src/main/java/com/helloworld/MainActivity.kt',
]).toString();

async function patched(contents) {
  const { mods } = withPrivacyLink({ scheme: 'sprigday' });
  const { modResults } = await mods.android.mainActivity({
    modRequest: {},
    modResults: { contents },
  });
  return modResults.contents;
}

test("both of Health Connect's intents become the link before React Native sees them", async () => {
  const code = (await patched(template)).replace(/^ *\/\/.*\n/gm, '');

  expect(code).toMatch(/leadToPrivacy\(intent\)\s+super\.onCreate\(/);
  expect(code).toMatch(/leadToPrivacy\(intent\)\s+super\.onNewIntent\(/);
  expect(code).toMatch(
    /ACTION_SHOW_PERMISSIONS_RATIONALE[^{]+VIEW_PERMISSION_USAGE[^}]+"sprigday:\/\/privacy"/,
  );
  expect(code).toContain('import android.content.Intent\n');
  expect(code).toContain('import android.net.Uri\n');
});

test('a second prebuild adds nothing', async () => {
  const once = await patched(template);
  expect(await patched(once)).toBe(once);
});

test('an activity of another shape stops the prebuild', async () => {
  await expect(patched('package app.sprigday\nclass MainActivity')).rejects.toThrow('onCreate');
});
