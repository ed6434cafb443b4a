import { TEST_START_TIME } from '@garbi/dev-server/testing/test-start-time';
import { MAX_PHOTO_BYTES } from '@garbi/shared';
import sharp from 'sharp';
import { describe, expect, vi } from 'vitest';
import { Cipher } from '../../src/crypto/cipher';
import { licencePhotos, users } from '../../src/database/schema';
import { TERMS_VERSION } from '../../src/terms/terms-version';
import { getFrontPhoto, getMe, submitLicence } from '../support/accounts';
import { createAnonymousClient, createRider, type Rider } from '../support/clients';
import { it } from '../support/fixtures';

const NEW_RIDER = { verification: 'none', mandateStatus: 'none' };

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'pink' } });
}

function submitFrontPhoto(rider: Rider, photo: Buffer) {
  return submitLicence(rider, { frontPhotoBase64: photo.toString('base64') });
}

describe('details', () => {
  it('stores the normalised details and starts the review', async ({ server }) => {
    const rider = await createRider(server, NEW_RIDER);

    await submitLicence(rider, { fullName: ' 李  明 ', phone: '0034 699 88 77 66', category: 'B' });

    expect(await getMe(rider)).toMatchObject({
      user: { fullName: '李 明', phone: '+34699887766', verification: 'pending_review' },
      licence: { category: 'B', expiry: '2036-03-15', submittedAt: TEST_START_TIME.toISOString() },
    });
  });

  it('records the accepted terms', async ({ server }) => {
    await submitLicence(await createRider(server, NEW_RIDER));

    const [user] = await server.database.select().from(users);
    expect(user).toMatchObject({ termsVersion: TERMS_VERSION, termsAcceptedAt: TEST_START_TIME });
  });

  it('refuses an earlier version of the terms', async ({ server }) => {
    const response = await submitLicence(await createRider(server, NEW_RIDER), {
      termsVersion: '2020-01-01',
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'terms_outdated' } });
  });

  it.for([
    ['a future birth date', 'birthDate', '2027-01-09'],
    ['an impossible birth date', 'birthDate', '1991-02-30'],
    ['an expired licence', 'expiry', '2027-01-07'],
    ['an incomplete phone number', 'phone', '612 34'],
  ] as const)('names the field of %s', async ([, field, value], { server }) => {
    const response = await submitLicence(await createRider(server, NEW_RIDER), { [field]: value });

    expect(response.body).toMatchObject({ code: 'validation_failed', fields: [{ field }] });
  });

  it.for([
    ['a licence that expires today', { expiry: '2027-01-08' }],
    ['a rider under 25', { birthDate: '2004-02-29' }],
  ] as const)('accepts %s', async ([, overrides], { server }) => {
    const response = await submitLicence(await createRider(server, NEW_RIDER), overrides);

    expect(response.status).toBe(200);
  });

  it.for(['America/Los_Angeles', 'Pacific/Kiritimati'])(
    'returns the same birth date from a server in %s',
    async (timeZone, { server, onTestFinished }) => {
      vi.stubEnv('TZ', timeZone);
      onTestFinished(() => void vi.unstubAllEnvs());
      const rider = await createRider(server, NEW_RIDER);

      await submitLicence(rider, { birthDate: '2002-01-08' });

      expect((await getMe(rider)).user.birthDate).toBe('2002-01-08');
    },
  );

  it.for(['approved', 'rejected'])(
    'returns a rider who was %s to review',
    async (verification, { server }) => {
      const rider = await createRider(server, { verification });

      const response = await submitLicence(rider, { fullName: 'Laia Serra Puig' });

      expect(response.body).toMatchObject({ verification: 'pending_review', rejectionReason: null });
    },
  );
});

describe('photos', () => {
  it('stores a JPEG with EXIF orientation 6 and GPS tags upright and without metadata', async ({
    server,
  }) => {
    const rider = await createRider(server, NEW_RIDER);
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '41/1 23/1 0/1' };
    const photo = await createImage(80, 50)
      .withMetadata({ orientation: 6 })
      .withExif({ IFD3: gpsTags })
      .jpeg()
      .toBuffer();

    await submitFrontPhoto(rider, photo);

    const { width, height, orientation, exif } = await sharp(await getFrontPhoto(rider)).metadata();
    expect({ width, height, orientation, exif }).toEqual({ width: 50, height: 80 });
  });

  it('stores a large PNG as a JPEG of at most 2,000 pixels', async ({ server }) => {
    const rider = await createRider(server, NEW_RIDER);

    await submitFrontPhoto(rider, await createImage(4000, 100).png().toBuffer());

    expect(await sharp(await getFrontPhoto(rider)).metadata()).toMatchObject({ format: 'jpeg', width: 2000 });
  });

  it('stores nothing when the second photo is HEIC', async ({ server }) => {
    const rider = await createRider(server, NEW_RIDER);
    const heicHeader = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

    const response = await submitLicence(rider, { backPhotoBase64: heicHeader.toString('base64') });

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'invalid_photo', fields: [{ field: 'backPhotoBase64' }] },
    });
    expect(await getMe(rider)).toMatchObject({ user: rider.user, licence: null });
  });

  it.for([
    ['an SVG document', btoa('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a PDF document', btoa('%PDF-1.7')],
    ['text that is not base64', '!!!'],
  ])('refuses %s', async ([, frontPhotoBase64], { server }) => {
    const response = await submitLicence(await createRider(server, NEW_RIDER), { frontPhotoBase64 });

    expect(response.body.code).toBe('invalid_photo');
  });

  it('refuses a truncated JPEG', async ({ server }) => {
    const photo = await createImage(800, 500).jpeg().toBuffer();

    const response = await submitFrontPhoto(
      await createRider(server, NEW_RIDER),
      photo.subarray(0, photo.length / 2),
    );

    expect(response.body.code).toBe('invalid_photo');
  });

  it('names the limit of a photo above 8 MB', async ({ server }) => {
    const response = await submitFrontPhoto(
      await createRider(server, NEW_RIDER),
      Buffer.alloc(MAX_PHOTO_BYTES + 1),
    );

    expect(response.body).toMatchObject({
      code: 'invalid_photo',
      message: expect.stringContaining('at most 8388608'),
    });
  });

  it('names the limit of a photo above 50 megapixels', async ({ server }) => {
    const photo = await createImage(7100, 7100).jpeg({ optimiseCoding: false }).toBuffer();

    const response = await submitFrontPhoto(await createRider(server, NEW_RIDER), photo);

    expect(response.body).toMatchObject({
      code: 'invalid_photo',
      message: expect.stringContaining('at most 50000000'),
    });
  });

  it('erases the previous photos on a new submission', async ({ server }) => {
    const rider = await createRider(server);
    const { licence: previousLicence } = await getMe(rider);

    await submitLicence(rider);

    expect((await rider.get(previousLicence!.frontPhotoUrl)).status).toBe(404);
    expect(await server.database.$count(licencePhotos)).toBe(2);
  });

  it('stores a photo encrypted', async ({ server }) => {
    const rider = await createRider(server, NEW_RIDER);

    await submitLicence(rider);

    const [row] = await server.database.select().from(licencePhotos).orderBy(licencePhotos.side);
    expect(
      server.app
        .get(Cipher)
        .decryptBytes(row!.encryptedJpeg)
        .equals(await getFrontPhoto(rider)),
    ).toBe(true);
  });

  it('serves a photo to its owner without caching', async ({ server }) => {
    const rider = await createRider(server);
    const { licence } = await getMe(rider);

    const response = await rider.get(licence!.backPhotoUrl);

    expect(response.headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' });
  });

  it('hides a photo from another rider', async ({ server }) => {
    const { licence } = await getMe(await createRider(server));
    const otherRider = await createRider(server);

    const response = await otherRider.get(licence!.frontPhotoUrl);

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it('refuses a photo without a session', async ({ server }) => {
    const { licence } = await getMe(await createRider(server));

    const response = await createAnonymousClient(server).get(licence!.frontPhotoUrl);

    expect(response.status).toBe(401);
  });
});
