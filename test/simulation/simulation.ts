import assert from 'node:assert/strict';
import { PLANS, type Plan } from '../../domain/account/plans';
import { createMoveChanges } from '../../domain/sync/parkedGroups';
import type { SyncReply, SyncRequest } from '../../domain/sync/protocol';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../domain/utils/time';
import type { AccountStore } from '../../functions/src/account/accountStore';
import { runAccountTransaction } from '../../functions/src/account/accountTransaction';
import { handleSync } from '../../functions/src/sync/handleSync';
import { handleFinishUpload, handleStartUpload } from '../../functions/src/uploads/uploadHandlers';
import type { CallFunction } from '../../src/services/callFunction';
import { copyOverWire } from '../support/memory/memoryServer';
import { FaultyNetwork } from './faultyNetwork';
import * as invariants from './invariants';
import { OperationHistory } from './operationHistory';
import { SimulatedPhone } from './simulatedPhone';
import { pickTarget, type Scenario, type Step } from './steps';
import { buildUserEdit } from './userEdits';

export interface SimulationOptions {
  store: AccountStore;
  uid: string;
  /** Replaced only to prove that the simulation detects a broken server. */
  syncHandler?: typeof handleSync;
}

const START_TIME = Date.UTC(2026, 8, 12, 9);

/** Three phones and the real server handlers, driven by one scenario. */
export class Simulation {
  private readonly history = new OperationHistory();
  private readonly network = new FaultyNetwork((name, request) => this.callServer(name, request));
  private readonly phones: SimulatedPhone[];
  private readonly dependencies;
  private readonly caller;
  private now = START_TIME;
  private idCount = 0;

  constructor(
    private readonly scenario: Scenario,
    private readonly options: SimulationOptions,
  ) {
    const { uid, store } = options;
    const { network, history, createId } = this;
    this.dependencies = { store, getTime: () => this.now };
    this.caller = { uid, email: 'parent@example.com' };
    this.phones = scenario.clockOffsetsMs.map(
      (offsetMs) => new SimulatedPhone({ uid, network, history, createId, getTime: () => this.now + offsetMs }),
    );
  }

  /** Rejects when an invariant is broken. */
  async run() {
    await this.setPlan(this.scenario.plan);
    for (const phone of this.phones) await phone.start();

    for (const step of this.scenario.steps) {
      const phone = this.phones[step.phoneIndex]!;
      if (phone.storage.isKilled) await phone.start();
      await this.runStep(step, phone);
      await this.network.waitUntilIdle();
      this.now += step.amount * SECOND_MS;
    }

    await this.endFaults();
    await this.syncAllPhones();
    await this.assertServerInvariants();
    // Phones whose clocks differ auto-finish at different times, so they are compared after every timeout.
    this.now += 2 * DAY_MS;
    await this.syncAllPhones();
    await this.assertPhonesEqualServer();
    for (const phone of this.phones) await phone.start();
    await this.syncAllPhones();
    await this.assertPhonesEqualServer();
    await this.assertServerInvariants();
  }

  private readonly createId = () => `id${++this.idCount}`;

  private readonly callServer: CallFunction = async (name, request) => {
    const { dependencies, caller } = this;
    if (name === 'startUpload') return handleStartUpload(dependencies, caller, request);
    if (name === 'finishUpload') return handleFinishUpload(dependencies, caller, request);
    const { syncHandler = handleSync } = this.options;
    const reply: SyncReply = copyOverWire(
      await syncHandler(dependencies, caller, copyOverWire(request), this.scenario.pullLimits),
    );
    const appliedIds = reply.results.filter((result) => result.outcome === 'applied').map((result) => result.id);
    this.history.markApplied((request as SyncRequest).ops.filter((operation) => appliedIds.includes(operation.id)));
    return reply;
  };

  private async runStep(step: Step, phone: SimulatedPhone) {
    switch (step.kind) {
      case 'sync':
        return phone.startSync(step.faults);
      case 'deliverDelayed':
        return this.network.deliverDelayed(step.targetIndex);
      case 'scheduleKill':
        phone.storage.writesUntilKill = step.amount % 8;
        return;
      case 'restart':
        return phone.start();
      case 'backUp':
        return phone.backUp();
      case 'restoreBackup':
        return phone.restoreBackup();
      case 'fillStorage':
        phone.storage.capacity = phone.storage.getUsedLength() + step.amount * 40;
        return;
      case 'freeStorage':
        phone.storage.capacity = Infinity;
        return;
      case 'changePlan':
        return this.setPlan(pickTarget(PLANS, step.amount)!);
      case 'advanceTime':
        this.now += step.amount * HOUR_MS;
        return;
      case 'upload':
        return this.sendUploadCall(step, phone);
      case 'resolveParkedGroup':
        return this.resolveParkedGroup(step, phone);
      default:
        return this.commitUserEdits(step, phone);
    }
  }

  /** Taps come in bursts, with no time for a storage write between them. */
  private commitUserEdits(step: Step, phone: SimulatedPhone) {
    const repeatCount = step.kind === 'logActions' ? 1 + (step.amount % 12) : 1;
    for (let index = 0; index < repeatCount; index += 1)
      phone.commit(buildUserEdit(step, phone.replica.view, this.createId));
  }

  /** Upload calls arrive in any order, as they can when they are late or repeated. */
  private sendUploadCall({ targetIndex, amount, faults }: Step, phone: SimulatedPhone) {
    const mediaId = pickTarget(phone.replica.view.mediaItems.getAll(), targetIndex)?.id;
    if (!mediaId) return;
    const callFunction = this.network.createCallFunction(() => faults[0] ?? 'none');
    const url = `https://media.example.com/${mediaId}`;
    const stored = amount % 4 === 1 ? { remoteId: mediaId, url, thumbUrl: url } : null;
    const call =
      amount % 2 === 0 ? callFunction('startUpload', { mediaId }) : callFunction('finishUpload', { mediaId, stored });
    call.catch(() => undefined);
  }

  private resolveParkedGroup({ targetIndex, amount }: Step, phone: SimulatedPhone) {
    const { replica } = phone;
    const group = pickTarget(replica.store.getState().parkedGroups, targetIndex);
    if (!group) return;
    if (amount % 3 === 0) return replica.retryGroup(group);

    this.history.updateEntries(group.operations, { isSaved: false });
    const targetPlayer = replica.view.players.getAll().find((player) => player.version > 0);
    const { op, entity } = group.refusedOperation;
    if (amount % 3 === 1 && targetPlayer && op === 'create' && entity !== 'action') {
      return phone.commit(createMoveChanges(group, targetPlayer.id, replica.view.getRecord, this.createId));
    }
    const queueLength = replica.store.getState().operations.length;
    replica.discardGroup(group);
    this.history.addOperations(replica.store.getState().operations.slice(queueLength), 'discard');
  }

  private setPlan(plan: Plan) {
    return runAccountTransaction(this.dependencies, this.caller, [], (transaction) =>
      transaction.updateAccount({ plan }),
    );
  }

  private async endFaults() {
    for (const phone of this.phones) {
      phone.storage.capacity = Infinity;
      phone.storage.writesUntilKill = Infinity;
      if (phone.storage.isKilled) await phone.start();
    }
    while (this.network.deliverDelayed(0)) await this.network.waitUntilIdle();
  }

  /** Three rounds: a delete in the first can free a player slot that a parked player takes in the second. */
  private async syncAllPhones() {
    for (const phone of [...this.phones, ...this.phones, ...this.phones]) {
      phone.startSync([]);
      await this.network.waitUntilIdle();
    }
  }

  private async readServerState() {
    const { store, uid } = this.options;
    return { account: (await store.getAccount(uid))!, records: await store.listChangedRecords(uid, 0, 10_000) };
  }

  private async assertPhonesEqualServer() {
    const server = await this.readServerState();
    for (const phone of this.phones) invariants.assertPhoneEqualsServer(phone, server);
  }

  private async assertServerInvariants() {
    assert.deepEqual(this.network.serverErrors, []);
    const server = await this.readServerState();
    const entries = this.history.getEntries();
    invariants.assertNoActionLost(entries, this.phones, server);
    invariants.assertActionsOnceAndInOrder(entries, server);
    invariants.assertDeletesAreFinal(entries, server);
    invariants.assertLastWriteWins(entries, server);
    invariants.assertTotalsMatchRecords(server);
  }
}
