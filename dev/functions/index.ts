import { createFunctions } from '../../functions/src/createFunctions';
import { createLocalReceiptVerifier } from '../billing/localReceiptVerifier';
import { localInboxMailer, RELAXED_SIGN_IN_LIMITS } from './localSignIn';

export const {
  requestSignInCode,
  verifySignInCode,
  prepareSignInLink,
  exchangeSignInLink,
  getUserStatus,
  sync,
  settle,
  startUpload,
  finishUpload,
  redeemReceipt,
  deleteAccount,
} = createFunctions({
  mailer: localInboxMailer,
  signInLimits: RELAXED_SIGN_IN_LIMITS,
  receiptVerifier: createLocalReceiptVerifier(),
});
