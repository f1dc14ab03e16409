import { getCallErrorReason } from '../../../domain/errorReasons';
import { MAX_LATER_ACTIONS_PER_PUSH, MAX_PULL_PAGE_BYTES } from '../../../domain/limits';
import { CALL_TIMEOUT_MS } from '../callTimeout';

const MIN_SCALE = 1 / 64;
const TIMEOUT_DIVISOR = 4;
/** After a call this short, one of twice the size is well within the timeout. */
const FAST_CALL_MS = CALL_TIMEOUT_MS / 4;

/** Adapts the size of sync calls to the connection. At a fixed size, a slow connection would time out on every retry. */
export class TransferLimit {
  private scale = 1;

  constructor(private readonly getTime: () => number) {}

  getOperationCount(): number {
    return Math.ceil(MAX_LATER_ACTIONS_PER_PUSH * this.scale);
  }

  getPageBytes(): number {
    return Math.ceil(MAX_PULL_PAGE_BYTES * this.scale);
  }

  /** Runs `call`, and adjusts the limit to its outcome. */
  async observeCall<Reply>(call: () => Promise<Reply>): Promise<Reply> {
    const startTime = this.getTime();
    try {
      const reply = await call();
      if (this.getTime() - startTime < FAST_CALL_MS) this.scale = Math.min(this.scale * 2, 1);
      return reply;
    } catch (error) {
      if (getCallErrorReason(error) === 'timeout') this.scale = Math.max(this.scale / TIMEOUT_DIVISOR, MIN_SCALE);
      throw error;
    }
  }
}
