import { calculateBillableMinutes, calculateTripCost, type TripRates } from '@garbi/shared';
import { findEndTime, type EndTimeRange } from '@garbi/shared/admin/end-time';
import type { ComponentProps, ReactNode } from 'react';
import { formatEuros, formatMinutes } from '../../formatting';
import { addDateToHint } from '../../ui/add-date-to-hint';
import { Alert } from '../../ui/Alert';
import { TextField } from '../../ui/TextField';

interface EndTimeFieldProps extends ComponentProps<typeof TextField> {
  /** The field's current value. */
  localTime: string;
  range: EndTimeRange;
  rates: TripRates;
}

/** A trip's end time, with the charge that it leads to. */
export function EndTimeField({ localTime, range, rates, ...fieldProps }: EndTimeFieldProps): ReactNode {
  const endAt = findEndTime(localTime, range);
  const minutes = endAt && calculateBillableMinutes(range.startAt, endAt);

  return (
    <>
      <TextField type="datetime-local" hint={addDateToHint('Barcelona time', localTime)} {...fieldProps} />
      {minutes !== undefined && (
        <Alert tone="neutral">
          The rider pays <strong>{formatEuros(calculateTripCost(minutes, rates).totalCents)}</strong> for{' '}
          {formatMinutes(minutes)}.
        </Alert>
      )}
    </>
  );
}
