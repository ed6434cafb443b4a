import { importedPlacesSummarySchema } from '@garbi/shared/admin/csv-imports';
import { Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { formatCount } from '../../formatting';
import { DialogButton } from '../../ui/DialogButton';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { Row } from '../../ui/Row';
import { RemovePlacesDialog } from './RemovePlacesDialog';

export function ImportedPlaces({ onRemoved }: { onRemoved: () => void }): ReactNode {
  const { data: summary, error } = useApiQuery(importedPlacesSummarySchema, '/admin/places');
  if (!summary) return <RequestErrorAlert error={error} />;
  if (summary.placeCount === 0) return null;

  return (
    <Row justify="space-between">
      <p>The search has {formatCount(summary.placeCount, 'imported place')}.</p>
      <DialogButton
        icon={Trash2}
        renderDialog={(onClose) => (
          <RemovePlacesDialog placeCount={summary.placeCount} onRemoved={onRemoved} onClose={onClose} />
        )}
      >
        Remove imported places
      </DialogButton>
    </Row>
  );
}
