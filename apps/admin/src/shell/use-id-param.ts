import { idSchema } from '@garbi/shared';
import { notFound, useParams } from 'next/navigation';

/** Returns the route's `[id]` segment, or shows the not-found page when it is not a UUID. */
export function useIdParam(): string {
  return idSchema.safeParse(useParams().id).data ?? notFound();
}
