import { createLocalReceiptVerifier } from '../../../dev/billing/localReceiptVerifier';
import { withSettle } from '../../../functions/src/account/accountCallable';
import { handleDeleteAccount } from '../../../functions/src/account/handleDeleteAccount';
import { handleRedeemReceipt } from '../../../functions/src/billing/handleRedeemReceipt';
import type { MemoryServer } from './memoryServer';

/** Gives a memory server the local verifier, `redeemReceipt` and `deleteAccount`. */
export function addAccountHandlers(server: MemoryServer) {
  const verifier = createLocalReceiptVerifier(server.getTime);
  const dependencies = Object.assign(server.dependencies, { receiptVerifier: verifier });
  server.handlers.redeemReceipt = (data) => withSettle(handleRedeemReceipt)(dependencies, server.caller, data);
  server.handlers.deleteAccount = (data) => handleDeleteAccount(dependencies, server.caller, data);
  return { ...server, verifier };
}
