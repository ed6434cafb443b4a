import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { TEST_START_TIME } from '@garbi/dev-server/testing/test-start-time';
import type { ErrorCode } from '@garbi/shared';
import { addSeconds } from 'date-fns/addSeconds';
import type { Agent, Response } from 'supertest';
import { expect, vi } from 'vitest';
import { Mailer } from '../../src/adapters/mailer';
import type { CarParkRow } from '../../src/database/schema';
import { createRider, createStaffClient } from '../support/clients';
import { createCarPark, createVehicle, updateVehicle } from '../support/fleet';
import { enableSepaProvider } from '../support/payments';
import type { Model, ModelRider, ModelVehicle, VehicleCondition } from './model-state';

const RIDER_COUNT = 3;
const VEHICLE_COUNT = 3;

/** A running API, and the model that predicts it. */
export interface Scenario {
  server: TestServer;
  admin: Agent;
  carPark: CarParkRow;
  model: Model;
  /** The steps so far, for the report of a failure. */
  stepLog: string[];
  /** The name of each step's action, with and without the name of its target list. */
  reachedSteps: string[];
}

export const RETURNED_CONDITION = { isInCarPark: true, isPluggedIn: true, isMoving: false };
export const REPAIRED_CONDITION = { isConnected: true, commandResult: 'success', batteryPct: 90 } as const;

export function toInstant(modelTime: number) {
  return addSeconds(TEST_START_TIME, modelTime);
}

/** Without `expectedRefusal`, expects a success. */
export function expectOutcome({ ok, body }: Response, expectedRefusal?: ErrorCode) {
  expect({ ok, refusal: body.code }).toEqual({ ok: !expectedRefusal, refusal: expectedRefusal });
}

export async function createModelRider(server: TestServer): Promise<ModelRider> {
  return { client: await createRider(server), mandateNumber: 1, hasActiveMandate: true };
}

async function createModelVehicle(server: TestServer, carPark: CarParkRow): Promise<ModelVehicle> {
  const { id } = await createVehicle(server, carPark, { plugChangedAt: toInstant(0) });
  await updateVehicle(server, id, { isAutomatic: false });
  const condition: VehicleCondition = {
    ...RETURNED_CONDITION,
    ...REPAIRED_CONDITION,
    isLocked: true,
    plugChangedAt: 0,
  };
  return { id, condition, report: { ...condition, reportedAt: 0 }, isInMaintenance: false, lockExpiresAt: 0 };
}

export async function createScenario(server: TestServer): Promise<Scenario> {
  enableSepaProvider(server);
  // The model does not cover emails, and each SMTP session takes longer than several steps.
  vi.spyOn(server.app.get(Mailer), 'sendEmail').mockResolvedValue();

  const carPark = await createCarPark(server);
  const riders = await Promise.all(Array.from({ length: RIDER_COUNT }, () => createModelRider(server)));
  const vehicles = await Promise.all(
    Array.from({ length: VEHICLE_COUNT }, () => createModelVehicle(server, carPark)),
  );
  const model = { now: 0, perMinuteCents: 45, riders, vehicles, rentals: [] };
  return { server, admin: await createStaffClient(server), carPark, model, stepLog: [], reachedSteps: [] };
}
