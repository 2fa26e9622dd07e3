import type { Routes } from '@/server/context';

/** The files by which phones learn that the app may use this domain's passkeys and links. */
export const associationRoutes: Routes = (app, { settings }) => {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = settings;
  const appleApps = APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${APP_ID}`] : [];
  const androidApp = {
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256,
    },
  };

  app.get('/.well-known/apple-app-site-association', { config: { public: true } }, async () => ({
    webcredentials: { apps: appleApps },
    // Every emailed link starts with /verify.
    applinks: { details: [{ appIDs: appleApps, components: [{ '/': '/verify*' }] }] },
  }));

  app.get('/.well-known/assetlinks.json', { config: { public: true } }, async () =>
    ANDROID_CERT_SHA256.length > 0 ? [androidApp] : [],
  );
};
