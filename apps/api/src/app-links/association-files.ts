/** The identifier in the app's `app.config.ts`. */
const APPLICATION_ID = 'cat.garbi.app';

/** Lets iOS open the emailed sign-in link in the app. Without `teamId`, it associates no app. */
export function buildAppleAssociation(teamId: string | undefined): object {
  const details = teamId
    ? [{ appIDs: [`${teamId}.${APPLICATION_ID}`], components: [{ '/': '/auth/open' }] }]
    : [];
  return { applinks: { details } };
}

/** Lets Android open the emailed sign-in link in the app. Without `certificateFingerprints`, it associates no app. */
export function buildAndroidAssetLinks(certificateFingerprints: readonly string[]): object[] {
  if (certificateFingerprints.length === 0) return [];
  const target = {
    namespace: 'android_app',
    package_name: APPLICATION_ID,
    sha256_cert_fingerprints: certificateFingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
