import { millisecondsInMinute } from 'date-fns/constants';
import { setTimeout } from 'node:timers/promises';
import type { CheckResult } from '../testing/check-results';
import type { TelematicsUnit } from '../testing/mqtt/telematics-unit';
import type { ProductionStack } from '../testing/production-stack';
import { ApiCluster } from './api-cluster';
import { findOverlappingTrips, findTransientStates, findWrongCharges } from './find-violations';
import { listFaults, type Fault } from './list-faults';
import { ReceiptCounter } from './receipt-counter';
import { connectFleet, createAdminSession, createRiderSessions } from './seed-participants';
import { SimulatedCollections } from './simulated-collections';
import { SimulatedRider } from './simulated-rider';
import { TripLedger } from './trip-ledger';
import { UnreliableNetwork } from './unreliable-network';

const REPORT_INTERVAL_MS = 10_000;
const COLLECTION_INTERVAL_MS = 2000;
const POLL_INTERVAL_MS = 500;
/** A receipt that three faults hit is retried after 1, 2 and 4 minutes. */
const RECOVERY_TIMEOUT_MS = 10 * millisecondsInMinute;

export class FaultTest {
  /** The name of each fault so far, with the number of its injections. */
  readonly injectionCounts = new Map<string, number>();

  private readonly ledger = new TripLedger();
  private readonly receipts: ReceiptCounter;
  private startedTripCount = 0;

  private constructor(
    private readonly tripCount: number,
    private readonly stack: ProductionStack,
    private readonly cluster: ApiCluster,
    readonly network: UnreliableNetwork,
    private readonly units: TelematicsUnit[],
    private readonly collections: SimulatedCollections,
  ) {
    this.receipts = new ReceiptCounter(stack.inbox);
  }

  static async create(stack: ProductionStack, tripCount: number): Promise<FaultTest> {
    const cluster = await ApiCluster.start(stack);
    const network = new UnreliableNetwork(cluster);
    const collections = new SimulatedCollections(
      await createAdminSession(stack.temporaryDatabase.database),
      network,
    );
    return new FaultTest(tripCount, stack, cluster, network, await connectFleet(stack), collections);
  }

  /** Makes the trips and collects their payments while faults occur, then waits for the API to recover. */
  async runWorkload(): Promise<void> {
    const { stack, cluster, network, units, ledger } = this;
    const sessions = await createRiderSessions(stack);
    const riders = sessions.map(
      ({ sessionToken }) => new SimulatedRider(sessionToken, network, units, ledger),
    );
    for (const unit of units) unit.startReporting(REPORT_INTERVAL_MS);

    await Promise.all([
      ...riders.map((rider) => this.rideTrips(rider)),
      ...listFaults(stack, cluster).map((fault) => this.repeatFault(fault)),
      this.collectPayments(),
    ]);
    await this.waitForRecovery();
  }

  /** Also counts the receipts that have arrived since the previous call. */
  readProgress(): string {
    const { ledger, tripCount, collections, receipts } = this;
    receipts.countNewReceipts();
    return [
      `${ledger.riddenTrips.length}/${tripCount} trips`,
      `${collections.debits.length} debits`,
      `${receipts.tripIds.size} receipts (${receipts.repeatedCount} repeated)`,
    ].join(', ');
  }

  async checkOutcome(): Promise<CheckResult[]> {
    const { ledger, collections, receipts, units } = this;
    const { database } = this.stack.temporaryDatabase;
    receipts.countNewReceipts();
    const tripsWithoutReceipt = ledger.riddenTrips.filter(({ tripId }) => !receipts.tripIds.has(tripId));
    return [
      { name: 'No double booking', errors: await findOverlappingTrips(database) },
      {
        name: 'No lost or repeated charge',
        errors: await findWrongCharges(database, ledger, collections.debits),
      },
      {
        name: 'Every receipt delivered',
        errors: tripsWithoutReceipt.map(({ tripId }) => `Trip ${tripId} has none`),
      },
      { name: 'Nothing left in a transient state', errors: await findTransientStates(database, units) },
      { name: 'No API process crashed', errors: this.cluster.listCrashes() },
    ];
  }

  private hasCompletedTrips(count: number): boolean {
    return this.ledger.riddenTrips.length >= count;
  }

  private async rideTrips(rider: SimulatedRider): Promise<void> {
    while (this.startedTripCount < this.tripCount) {
      this.startedTripCount += 1;
      await rider.rideTrip();
    }
  }

  private async repeatFault({ name, injectionCount, injectFault }: Fault): Promise<void> {
    for (let injectionNumber = 1; injectionNumber <= injectionCount; injectionNumber++) {
      const dueTripCount = (this.tripCount * injectionNumber) / (injectionCount + 1);
      while (!this.hasCompletedTrips(dueTripCount)) await setTimeout(POLL_INTERVAL_MS);
      if (this.hasCompletedTrips(this.tripCount)) return;
      this.injectionCounts.set(name, injectionNumber);
      await injectFault();
    }
  }

  private async collectPayments(): Promise<void> {
    while (!this.hasCompletedTrips(this.tripCount)) {
      await this.collections.collectPendingPayments();
      await setTimeout(COLLECTION_INTERVAL_MS);
    }
    await this.collections.collectPendingPayments();
  }

  /** Resolves at the timeout too, so that `checkOutcome` names what has not recovered. */
  private async waitForRecovery(): Promise<void> {
    const deadlineMs = performance.now() + RECOVERY_TIMEOUT_MS;
    while (performance.now() < deadlineMs) {
      const transientStates = await findTransientStates(this.stack.temporaryDatabase.database, this.units);
      if (transientStates.length === 0) return;
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}
