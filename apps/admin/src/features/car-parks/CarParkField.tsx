import { carParkNameListSchema } from '@garbi/shared/admin/fleet';
import type { ComponentProps, ReactNode } from 'react';
import { describeError } from '../../api/errors';
import { useApiQuery } from '../../api/use-api-query';
import { SelectField } from '../../ui/SelectField';

interface CarParkFieldProps extends Omit<ComponentProps<typeof SelectField>, 'label'> {
  /** The field is controlled, because its options load after the form has set its initial value. */
  value: string;
}

export function CarParkField({ error, ...fieldProps }: CarParkFieldProps): ReactNode {
  const query = useApiQuery(carParkNameListSchema, '/admin/car-parks/names');

  return (
    <SelectField label="Car park" error={query.error ? describeError(query.error) : error} {...fieldProps}>
      <option value="">{query.isPending ? 'Loading…' : 'Choose a car park'}</option>
      {query.data?.map(({ id, name }) => (
        <option key={id} value={id}>
          {name}
        </option>
      ))}
    </SelectField>
  );
}
