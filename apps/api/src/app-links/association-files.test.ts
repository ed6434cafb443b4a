import { expect, it } from 'vitest';
import { buildAndroidAssetLinks, buildAppleAssociation } from './association-files';

it('associates only the sign-in link with the iOS app of the team', () => {
  expect(buildAppleAssociation('ABCDE12345')).toEqual({
    applinks: { details: [{ appIDs: ['ABCDE12345.cat.garbi.app'], components: [{ '/': '/auth/open' }] }] },
  });
});

it('associates the Android app that has one of the certificates', () => {
  expect(buildAndroidAssetLinks(['AA:BB'])).toMatchObject([
    { target: { package_name: 'cat.garbi.app', sha256_cert_fingerprints: ['AA:BB'] } },
  ]);
});

it('associates no Android app without a certificate', () => {
  expect(buildAndroidAssetLinks([])).toEqual([]);
});
