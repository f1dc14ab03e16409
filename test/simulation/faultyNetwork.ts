import { setImmediate as waitForMacrotask } from 'node:timers/promises';
import { CallError } from '../../domain/errorReasons';
import type { CallFunction } from '../../src/services/callFunction';
import type { NetworkFault } from './steps';

/** Carries calls to the server, and holds back the late requests and replies until they are delivered. */
export class FaultyNetwork {
  /** Any error from a handler that is not a refusal. */
  readonly serverErrors: unknown[] = [];
  private readonly delayedDeliveries: (() => void)[] = [];
  private readonly activeCalls = new Set<Promise<unknown>>();

  constructor(private readonly callServer: CallFunction) {}

  createCallFunction(takeFault: () => NetworkFault): CallFunction {
    return async (name, request) => {
      const fault = takeFault();
      const sendRequest = () => this.trackCall(this.callServer(name, request));
      if (fault === 'lateRequest' || fault === 'repeatedRequest') this.delayedDeliveries.push(sendRequest);
      if (fault === 'lateRequest' || fault === 'lostRequest') throw new CallError('timeout');

      const reply = await sendRequest();
      if (fault === 'lostReply') throw new CallError('timeout');
      if (fault === 'lateReply') await new Promise<void>((resolve) => this.delayedDeliveries.push(resolve));
      return reply;
    };
  }

  /** Returns false when nothing is delayed. */
  deliverDelayed(index: number) {
    const [deliver] = this.delayedDeliveries.splice(index % this.delayedDeliveries.length, 1);
    deliver?.();
    return deliver !== undefined;
  }

  /** Resolves once no call is at the server and every resulting storage write has run. */
  async waitUntilIdle() {
    await waitForMacrotask();
    while (this.activeCalls.size > 0) {
      await Promise.allSettled(this.activeCalls);
      await waitForMacrotask();
    }
  }

  private trackCall(call: Promise<unknown>) {
    this.activeCalls.add(call);
    call
      .catch((error) => {
        if (!(error instanceof CallError)) this.serverErrors.push(error);
      })
      .finally(() => this.activeCalls.delete(call));
    return call;
  }
}
