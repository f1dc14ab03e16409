import { MAX_RECEIPT_LENGTH, redeemRequestSchema } from '../../../domain/account/billing';
import { CallError } from '../../../domain/errorReasons';
import type { AccountReply } from '../../../domain/sync/protocol';
import type { AccountDependencies } from '../account/accountDependencies';
import { toAccount } from '../account/accountDocument';
import { runAccountTransaction } from '../account/accountTransaction';
import type { Caller } from '../callable';
import { createPlanFields, type PlanFields } from './planFields';
import { queryVerifier } from './queryVerifier';
import type { VerifiedPurchase } from './receiptVerifier';

/** True for a later purchase than the account's, or a later period of the same one. */
function isNewerPurchase(candidate: VerifiedPurchase, { purchase, planExpiresAt }: PlanFields): boolean {
  if (!purchase || planExpiresAt === null) return true;
  if (candidate.purchasedAt !== purchase.purchasedAt) return candidate.purchasedAt > purchase.purchasedAt;
  return candidate.expiresAt > planExpiresAt;
}

async function verifyRequest(dependencies: AccountDependencies, data: unknown): Promise<VerifiedPurchase> {
  const request = redeemRequestSchema.safeParse(data).data;
  if (!request) {
    throw new CallError('invalidRequest', `Expected {receipt: string of 1 to ${MAX_RECEIPT_LENGTH} characters}`);
  }
  const verification = await queryVerifier(dependencies, (verifier) => verifier.verifyReceipt(request.receipt));
  switch (verification.status) {
    case 'active':
      return verification.purchase;
    case 'inactive':
      throw new CallError('invalidReceipt', 'The receipt does not belong to an active purchase');
    case 'unavailable':
      throw new CallError('verifierUnavailable', 'The receipt verifier is not configured or did not respond');
  }
}

/** Sets the plan from what the verifier reports. Safe to repeat; an older receipt changes nothing. */
export async function handleRedeemReceipt(
  dependencies: AccountDependencies,
  caller: Caller,
  data: unknown,
): Promise<AccountReply> {
  const purchase = await verifyRequest(dependencies, data);
  const { account } = await runAccountTransaction(dependencies, caller, [], async (transaction) => {
    const ownerUid = await transaction.readPurchaseOwner(purchase.reference);
    if (ownerUid !== null && ownerUid !== caller.uid) {
      throw new CallError('receiptInUse', 'The purchase belongs to another account');
    }
    if (!isNewerPurchase(purchase, transaction.account)) return;
    transaction.claimPurchase(purchase.reference);
    transaction.updateAccount(createPlanFields(purchase));
  });
  return { account: toAccount(account) };
}
