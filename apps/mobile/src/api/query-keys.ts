import type { QueryKey } from '@tanstack/react-query';

/**
 * The queries that are written to unencrypted storage, by the first element of their key. None may contain
 * personal details.
 */
export const PERSISTED_QUERIES = {
  serviceConfig: 'service-config',
  carParks: 'car-parks',
  riderStatus: 'rider-status',
} as const;

export function isPersistedQuery([queryName]: QueryKey): boolean {
  return Object.values(PERSISTED_QUERIES).some((persistedName) => persistedName === queryName);
}
