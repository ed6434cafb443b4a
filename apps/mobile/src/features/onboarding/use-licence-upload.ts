import { LICENCE_SIDES, type LicenceSide, type SubmitLicenceRequest } from '@garbi/shared';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { hasErrorCode } from '../../api/errors';
import { submitLicence } from '../../api/licence';
import { useServiceConfig } from '../../api/service-config';
import { useI18n } from '../../i18n/use-i18n';
import { useRuntime } from '../../runtime/runtime-context';
import { createDetailsSchema, createLicenceSchema } from './step-schemas';
import type { OnboardingFlow } from './use-onboarding-flow';

export interface LicenceUpload {
  /** Stays `true` after success, while the screen closes. */
  isUploading: boolean;
  uploadedPct: number;
  error: Error | null;
  /** The side whose photo caused `error`. */
  unreadableSide: LicenceSide | undefined;
  startUpload: (termsVersion: string) => void;
}

/** The phone can purge a photo from its cache while the draft is stored. */
class MissingPhotoError extends Error {
  constructor(readonly side: LicenceSide) {
    super(`The photo file of side "${side}" cannot be read`);
  }
}

function findUnreadableSide(error: Error | null): LicenceSide | undefined {
  if (error instanceof MissingPhotoError) return error.side;
  if (!hasErrorCode(error, 'invalid_photo')) return undefined;
  return LICENCE_SIDES.find((side) => error.body.fields?.some(({ field }) => field === `${side}PhotoBase64`));
}

export function useLicenceUpload({ draft, completeFlow, editStep }: OnboardingFlow): LicenceUpload {
  const runtime = useRuntime();
  const { t } = useI18n();
  const { refetch: refetchConfig } = useServiceConfig();
  const [uploadedPct, setUploadedPct] = useState(0);

  async function readPhoto(side: LicenceSide): Promise<string> {
    const photoUri = draft.photoUris[side];
    const base64 =
      photoUri && (await runtime.services.imagePicker.readPhotoBase64(photoUri).catch(() => null));
    if (!base64) throw new MissingPhotoError(side);
    return base64;
  }

  async function uploadDraft(fields: Omit<SubmitLicenceRequest, `${LicenceSide}PhotoBase64`>): Promise<void> {
    setUploadedPct(0);
    const photos = { frontPhotoBase64: await readPhoto('front'), backPhotoBase64: await readPhoto('back') };
    await submitLicence(runtime, { ...fields, ...photos }, setUploadedPct);
  }

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: uploadDraft,
    onSuccess: completeFlow,
    onError: (uploadError) => {
      if (hasErrorCode(uploadError, 'terms_outdated')) void refetchConfig();
    },
  });

  /** Validates both steps again, because a licence can expire while its draft is stored. */
  function startUpload(termsVersion: string): void {
    const now = runtime.serverClock.getNow();
    const details = createDetailsSchema(t, now).safeParse(draft).data;
    if (!details) return editStep('details');
    const licence = createLicenceSchema(t, now).safeParse(draft).data;
    if (!licence) return editStep('licence');
    mutate({ ...details, ...licence, termsVersion }, { onSuccess: () => router.dismissTo('/verification') });
  }

  return {
    isUploading: isPending || isSuccess,
    uploadedPct,
    error,
    unreadableSide: findUnreadableSide(error),
    startUpload,
  };
}
