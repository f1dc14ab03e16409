import { openNodeReplica } from '../../dev/client/nodeReplica';
import type { Change } from '../../domain/sync/changes';
import type { PendingOp } from '../../domain/sync/operations';
import type { Replica } from '../../src/stores/replica';
import { FaultyStorage } from '../support/memory/faultyStorage';
import type { FaultyNetwork } from './faultyNetwork';
import type { OperationHistory } from './operationHistory';
import type { NetworkFault } from './steps';

interface PhoneOptions {
  uid: string;
  network: FaultyNetwork;
  history: OperationHistory;
  getTime: () => number;
  createId: () => string;
}

/** The app's real replica on faulty storage and a faulty network. */
export class SimulatedPhone {
  readonly storage = new FaultyStorage();
  replica!: Replica;
  private faults: NetworkFault[] = [];
  private sequenceId: string;
  private backup = new Map<string, string>();
  private operationsSinceBackup: PendingOp[] = [];

  constructor(private readonly options: PhoneOptions) {
    this.sequenceId = options.createId();
  }

  /** Starts the app from storage alone, abandoning the running process wherever it is. */
  async start() {
    const { uid, network, getTime, createId } = this.options;
    const connection = this.storage.connect();
    const callFunction = network.createCallFunction(() =>
      this.replica !== replica || this.storage.isKilled ? 'lostRequest' : (this.faults.shift() ?? 'none'),
    );
    const replica = await openNodeReplica({
      uid,
      callFunction,
      getTime,
      createId,
      storage: { queue: connection, cache: connection },
    });
    this.replica = replica;
  }

  commit(changes: readonly Change[]) {
    const { history } = this.options;
    const queueLength = this.replica.store.getState().operations.length;
    const result = this.replica.commit(changes);
    if (result.outcome === 'refused') return;

    const operations = this.replica.store.getState().operations.slice(queueLength);
    history.addOperations(operations, this.sequenceId);
    this.operationsSinceBackup.push(...operations);
    void result.saved.then((isSaved) => history.updateEntries(operations, { isSaved }));
  }

  startSync(faults: readonly NetworkFault[]) {
    this.faults = [...faults];
    this.replica.sync().catch(() => undefined);
  }

  backUp() {
    this.backup = new Map(this.storage.values);
    this.operationsSinceBackup = [];
  }

  async restoreBackup() {
    this.options.history.updateEntries(this.operationsSinceBackup, { isSaved: false });
    this.storage.values = new Map(this.backup);
    this.sequenceId = this.options.createId();
    await this.start();
  }

  getParkedOperations() {
    return this.replica.store.getState().parkedGroups.flatMap((group) => group.operations);
  }
}
