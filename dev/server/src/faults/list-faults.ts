import { setTimeout } from 'node:timers/promises';
import type { ProductionStack } from '../testing/production-stack';
import type { ApiCluster } from './api-cluster';

/** Well below the 60 s after which an unconfirmed lock sends a vehicle to maintenance. */
const BROKER_OUTAGE_MS = 5000;
const MAIL_OUTAGE_MS = 10_000;

export interface Fault {
  name: string;
  /** How many times a run injects the fault, at equal intervals of its trip count. */
  injectionCount: number;
  injectFault: () => Promise<void>;
}

async function interruptBroker({ broker }: ProductionStack): Promise<void> {
  await broker.stop();
  await setTimeout(BROKER_OUTAGE_MS);
  await broker.start();
}

async function interruptMailServer({ inbox }: ProductionStack): Promise<void> {
  inbox.isAvailable = false;
  await setTimeout(MAIL_OUTAGE_MS);
  inbox.isAvailable = true;
}

export function listFaults(stack: ProductionStack, cluster: ApiCluster): Fault[] {
  return [
    { name: 'API process killed', injectionCount: 10, injectFault: () => cluster.killAndRestartProcess() },
    {
      name: 'Database connections terminated',
      injectionCount: 30,
      injectFault: () => stack.temporaryDatabase.terminateConnections(),
    },
    { name: 'Broker stopped', injectionCount: 4, injectFault: () => interruptBroker(stack) },
    { name: 'Mail server stopped', injectionCount: 2, injectFault: () => interruptMailServer(stack) },
  ];
}
