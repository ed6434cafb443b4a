'use client';

import { csvFormatSchema, type CsvFormat } from '@garbi/shared/admin/csv-exports';
import { useState, type ReactNode } from 'react';
import { Page } from '../../ui/Page';
import { SelectField } from '../../ui/SelectField';
import { ExportCard } from './ExportCard';
import { ImportPanel } from './ImportPanel';

export function DataPage(): ReactNode {
  const [format, setFormat] = useState<CsvFormat>('spanish');

  return (
    <Page
      title="Import and export"
      description="Move data between Garbí and a spreadsheet."
      actions={
        <SelectField
          label="Format of downloads"
          value={format}
          onChange={(event) => setFormat(csvFormatSchema.parse(event.target.value))}
        >
          <option value="spanish">Spanish (semicolons, 6,60)</option>
          <option value="standard">English (commas, 6.60)</option>
        </SelectField>
      }
    >
      <ImportPanel format={format} />
      <ExportCard format={format} />
    </Page>
  );
}
