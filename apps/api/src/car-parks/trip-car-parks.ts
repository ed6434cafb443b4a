import { alias } from 'drizzle-orm/pg-core';
import { carParks } from '../database/schema';

export const startCarParks = alias(carParks, 'start_car_parks');
export const endCarParks = alias(carParks, 'end_car_parks');
