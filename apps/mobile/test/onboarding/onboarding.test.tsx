import { screen } from '@testing-library/react-native';
import { getMe, NEW_RIDER } from '../support/accounts';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { createSignedInRider, renderApp, restartApp, setAppState } from '../support/render-app';
import { advanceClocks, waitUntilStored } from '../support/rentals';

const PENDING_TITLE = 'Your licence is pending review';

async function launchApp(riderOverrides: object = NEW_RIDER) {
  const { server, rider, phone } = await createSignedInRider(riderOverrides);
  const { base64 } = await server.sendRequest<{ base64: string }>(
    'GET',
    '/dev/riders/sample-photo?side=front',
  );
  phone.imagePicker.nextPhotoBase64 = base64;
  await renderApp(phone);
  return { server, rider, phone };
}

async function completeDetailsStep(birthDate = '1/2/1990') {
  await fillField('Full name', ' Núria  Soler ');
  await fillField('Date of birth', birthDate);
  await fillField('Phone number', '00 34 655-44-33-22');
  await pressButton('Next');
}

async function completeLicenceStep(expiry = '15032031') {
  await pressControl('radio', 'A1');
  await fillField('Expiry date', expiry);
  await pressButton('Next');
}

async function completePhotoStep() {
  await pressButton('Open camera');
  await pressButton('Use this photo');
}

async function advanceToFrontPhoto(expiry?: string) {
  await completeDetailsStep();
  await completeLicenceStep(expiry);
}

async function advanceToReview(expiry?: string) {
  await advanceToFrontPhoto(expiry);
  await completePhotoStep();
  await completePhotoStep();
}

async function acceptTermsAndSubmit() {
  await pressControl('checkbox', /I accept the terms/);
  await pressButton('Send for review');
}

describe('submission', () => {
  it('stores the typed details in normalised form', async () => {
    const { rider } = await launchApp();
    await advanceToReview();

    await acceptTermsAndSubmit();

    await screen.findByText(PENDING_TITLE);
    expect(await getMe(rider)).toMatchObject({
      user: {
        fullName: 'Núria Soler',
        birthDate: '1990-02-01',
        phone: '+34655443322',
        verification: 'pending_review',
      },
      licence: { category: 'A1', expiry: '2031-03-15' },
    });
  });

  it('leaves no personal details or photos on the phone', async () => {
    const { phone } = await launchApp();
    await advanceToReview();

    await acceptTermsAndSubmit();

    await screen.findByText(PENDING_TITLE);
    await waitUntilStored(phone, 'pending_review');
    expect(phone.storage.getStoredText()).not.toMatch(
      /Soler|1\/2\/1990|1990-02-01|655 44|\+34655|@example\.com/,
    );
    expect(phone.imagePicker.photosByUri.size).toBe(0);
  });

  it('is disabled until the terms are accepted', async () => {
    await launchApp();

    await advanceToReview();

    expect(await screen.findByRole('button', { name: 'Send for review' })).toBeDisabled();
  });

  it('succeeds with one press after a failed upload', async () => {
    const { phone } = await launchApp();
    await advanceToReview();
    await phone.networkMonitor.setIsOnline(false);
    await acceptTermsAndSubmit();
    await screen.findByText(/The upload didn’t finish/);

    await phone.networkMonitor.setIsOnline(true);
    await pressButton('Send for review');

    expect(await screen.findByText(PENDING_TITLE)).toBeOnTheScreen();
  });

  it('names the side whose photo the API cannot decode', async () => {
    const { phone } = await launchApp();
    await advanceToFrontPhoto();
    await completePhotoStep();
    phone.imagePicker.nextPhotoBase64 = btoa('not an image');
    await completePhotoStep();

    await acceptTermsAndSubmit();

    expect(await screen.findByText('We couldn’t read the photo of the back.')).toBeOnTheScreen();
  });

  it('returns to the review after retaking a photo that the phone purged', async () => {
    const { phone } = await launchApp();
    await advanceToReview();
    phone.imagePicker.photosByUri.clear();
    await acceptTermsAndSubmit();

    await pressButton('Retake');
    await completePhotoStep();

    expect(await screen.findByText('Check and send')).toBeOnTheScreen();
  });
});

describe('review', () => {
  it('is where Back leads from a step that it opened', async () => {
    await launchApp();
    await advanceToReview();
    await pressButton('Edit your details');

    await pressButton('Back');

    expect(await screen.findByText('Check and send')).toBeOnTheScreen();
  });

  it('shows the error of a licence that expired after it was entered', async () => {
    const { server, phone } = await launchApp();
    await advanceToReview('08012027');
    await advanceClocks(server, phone, { days: 1 });

    await acceptTermsAndSubmit();

    expect(await screen.findByText(/This licence has expired/)).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('refuses an impossible date', async () => {
    await launchApp();

    await completeDetailsStep('30/02/1990');

    expect(await screen.findByText('Enter a real date as DD/MM/YYYY.')).toBeOnTheScreen();
  });

  it('refuses a licence that expired yesterday', async () => {
    await launchApp();
    await completeDetailsStep();

    await completeLicenceStep('07/01/2027');

    expect(await screen.findByText(/This licence has expired/)).toBeOnTheScreen();
  });

  it('tells a rider under 25 from which date they can ride', async () => {
    await launchApp();

    await fillField('Date of birth', '23/04/2003');

    expect(await screen.findByText(/ride from 23 April 2028/)).toBeOnTheScreen();
  });
});

describe('draft', () => {
  it('restores a half-typed field after a restart', async () => {
    const { phone } = await launchApp();
    await fillField('Date of birth', '2304');

    await restartApp(phone);

    expect(await screen.findByLabelText('Date of birth')).toHaveDisplayValue('23/04');
  });

  it('is emptied once starting over is confirmed', async () => {
    const { phone } = await launchApp();
    await fillField('Full name', 'Núria');
    await restartApp(phone);

    await pressButton('Start over');
    await pressButton('Yes, start over');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('');
  });

  it('returns with the photo on the correct side after Android ends the process', async () => {
    const { phone } = await launchApp();
    await advanceToFrontPhoto();
    await completePhotoStep();
    jest.spyOn(phone.imagePicker, 'pickPhoto').mockReturnValue(new Promise(() => {}));
    await pressButton('Open camera');
    phone.imagePicker.pendingPhotoBase64 = phone.imagePicker.nextPhotoBase64;

    await restartApp(phone);

    expect(await screen.findByLabelText('Back of your licence')).toBeOnTheScreen();
  });
});

describe('camera permission', () => {
  it('offers the gallery after a refusal', async () => {
    const { phone } = await launchApp();
    Object.assign(phone.imagePicker, { permission: 'undetermined', promptResult: 'denied' });
    await advanceToFrontPhoto();
    await pressButton('Open camera');
    await screen.findByText(/can’t use the camera/);

    await pressButton('Pick from gallery');

    expect(await screen.findByLabelText('Front of your licence')).toBeOnTheScreen();
    expect(phone.imagePicker.openedSources).toEqual(['gallery']);
  });

  it('is checked again on return from Settings', async () => {
    const { phone } = await launchApp();
    phone.imagePicker.permission = 'blocked';
    await advanceToFrontPhoto();
    await pressButton('Open Settings');
    await setAppState('background');

    phone.imagePicker.permission = 'granted';
    await setAppState('active');

    expect(await screen.findByRole('button', { name: 'Open camera' })).toBeOnTheScreen();
  });
});

describe('Verification status', () => {
  it('shows the reason by itself when the review ends in a rejection', async () => {
    const { server, rider } = await launchApp({ verification: 'pending_review' });
    await screen.findByText(PENDING_TITLE);

    await server.sendRequest('POST', `/dev/riders/${rider.user.id}/review`, {
      rejectionReason: 'photo_incomplete',
    });

    expect(await screen.findByText('Part of the licence is missing from the photos.')).toBeOnTheScreen();
  });

  it('needs only new photos for a re-upload', async () => {
    const { rider } = await launchApp({ verification: 'rejected' });
    const { user, licence } = await getMe(rider);

    await pressButton('Upload my licence again');
    await pressButton('Next');
    await screen.findByText('Your driving licence');
    await pressButton('Next');
    await completePhotoStep();
    await completePhotoStep();
    await acceptTermsAndSubmit();

    await screen.findByText(PENDING_TITLE);
    expect(await getMe(rider)).toMatchObject({
      user: { fullName: user.fullName, birthDate: user.birthDate, phone: user.phone },
      licence: { category: licence!.category, expiry: licence!.expiry },
    });
  });
});
