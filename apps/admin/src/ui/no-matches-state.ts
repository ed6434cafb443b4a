import { SearchX } from 'lucide-react';
import type { StatusMessageProps } from './StatusMessage';

/** The empty state of a list with a search or a filter. */
export const NO_MATCHES_STATE: StatusMessageProps = {
  icon: SearchX,
  tone: 'neutral',
  title: 'No matches',
  message: 'Change or clear the search or filter.',
};
