import type { ReceiptVerifier } from '../billing/receiptVerifier';
import type { AccountStore } from './accountStore';

export interface AccountDependencies {
  readonly store: AccountStore;
  readonly getTime: () => number;
  /** Without one, every receipt is refused. */
  readonly receiptVerifier?: ReceiptVerifier;
}
