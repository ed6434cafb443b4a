import type { carPark as english } from '../en/car-park';

export const carPark: typeof english = {};
