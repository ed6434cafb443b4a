import type { ReactNode } from 'react';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { formatCount } from '../../formatting';
import { FormDialog, type DialogProps } from '../../ui/FormDialog';

interface RemovePlacesDialogProps extends DialogProps {
  placeCount: number;
  onRemoved: () => void;
}

export function RemovePlacesDialog({ placeCount, onRemoved, onClose }: RemovePlacesDialogProps): ReactNode {
  const removePlaces = useApiMutation({
    responseSchema: emptyResponseSchema,
    buildRequest: () => ({ method: 'DELETE', url: '/admin/places' }),
    successMessage: 'Imported places removed',
    onSuccess: () => {
      onClose();
      onRemoved();
    },
  });

  return (
    <FormDialog
      title="Remove all imported places"
      description="This removes the places of every import, so afterwards import again the files that you want to keep. Riders still find the car parks and the main stations, landmarks and streets."
      submitLabel={`Remove ${formatCount(placeCount, 'place')}`}
      isDestructive
      mutation={removePlaces}
      onSubmit={() => removePlaces.mutate()}
      onClose={onClose}
    />
  );
}
