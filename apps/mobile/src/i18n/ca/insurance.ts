import type { insurance as english } from '../en/insurance';

export const insurance: typeof english = {};
