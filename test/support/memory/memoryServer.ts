import type { Plan } from '../../../domain/account/plans';
import { isActiveRecord, type RecordEntity } from '../../../domain/records';
import { createAccountDocument, type AccountDocument } from '../../../functions/src/account/accountDocument';
import { handleSync } from '../../../functions/src/sync/handleSync';
import type { PullLimits } from '../../../functions/src/sync/pullRecords';
import { handleFinishUpload, handleStartUpload } from '../../../functions/src/uploads/uploadHandlers';
import type { CallableName, CallFunction } from '../../../src/services/callFunction';
import { MemoryAccountStore } from './memoryAccountStore';

interface MemoryServerOptions {
  plan?: Plan;
  uid?: string;
  getTime?: () => number;
  pullLimits?: PullLimits;
}

export function copyOverWire(value: unknown) {
  return JSON.parse(JSON.stringify(value));
}

/** The real handlers on an in-memory store, with one signed-in account. Pass it to `openNodeReplica`. */
export function createMemoryServer({
  plan = 'gold',
  uid = 'parent',
  getTime = () => Date.now(),
  pullLimits,
}: MemoryServerOptions = {}) {
  const store = new MemoryAccountStore();
  const dependencies = { store, getTime };
  const caller = { uid, email: `${uid}@example.com` };
  store.accounts.set(uid, { ...createAccountDocument(caller.email, getTime()), plan });

  const handlers: Partial<Record<CallableName, (data: unknown) => Promise<unknown>>> = {
    sync: (data) => handleSync(dependencies, caller, data, pullLimits),
    startUpload: (data) => handleStartUpload(dependencies, caller, data),
    finishUpload: (data) => handleFinishUpload(dependencies, caller, data),
  };
  const callFunction: CallFunction = async (name, request) => {
    const handler = handlers[name];
    if (!handler) throw new Error(`The memory server has no handler for name=${name}`);
    return copyOverWire(await handler(copyOverWire(request)));
  };

  const records = store.getRecords(uid);
  const getAccount = () => store.accounts.get(uid)!;

  return {
    uid,
    caller,
    store,
    dependencies,
    handlers,
    callFunction,
    getTime,
    records,
    getAccount,
    updateAccount(fields: Partial<AccountDocument>) {
      store.accounts.set(uid, { ...getAccount(), ...fields });
    },
    listRecords: <Entity extends RecordEntity>(entity: Entity) =>
      [...records.values()].filter((record) => isActiveRecord(record, entity)),
  };
}

export type MemoryServer = ReturnType<typeof createMemoryServer>;
