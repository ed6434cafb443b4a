import { calculateBillableMinutes, calculateTripCost, type TripRates } from '@garbi/shared';
import type { EndTimeRange } from '@garbi/shared/admin/end-time';
import type { ComponentProps, ReactNode } from 'react';
import { formatEuros, formatMinutes } from '../../formatting';
import { Alert } from '../../ui/Alert';
import { TextField } from '../../ui/TextField';
import { createEndTimeSchema } from './end-time-schema';

interface EndTimeFieldProps extends ComponentProps<typeof TextField> {
  currentText: string;
  range: EndTimeRange;
  rates: TripRates;
}

/** A trip's end time, with the charge that it leads to. */
export function EndTimeField({ currentText, range, rates, ...fieldProps }: EndTimeFieldProps): ReactNode {
  const endAt = createEndTimeSchema(range).safeParse(currentText).data;
  const minutes = endAt ? calculateBillableMinutes(range.startAt, new Date(endAt)) : undefined;

  return (
    <>
      <TextField hint="Day first, in Barcelona time" {...fieldProps} />
      {minutes !== undefined && (
        <Alert tone="neutral">
          The rider pays <strong>{formatEuros(calculateTripCost(minutes, rates).totalCents)}</strong> for{' '}
          {formatMinutes(minutes)}.
        </Alert>
      )}
    </>
  );
}
