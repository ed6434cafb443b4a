import type { reservation as english } from '../en/reservation';

export const reservation: typeof english = {};
