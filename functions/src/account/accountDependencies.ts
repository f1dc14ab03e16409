import type { AccountStore } from './accountStore';

export interface AccountDependencies {
  readonly store: AccountStore;
  readonly getTime: () => number;
}
