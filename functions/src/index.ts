import { createFunctions } from './createFunctions';
import { createConfiguredMailer } from './mail/configuredMailer';
import { DEFAULT_SIGN_IN_LIMITS } from './signIn';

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
  mailer: createConfiguredMailer(),
  signInLimits: DEFAULT_SIGN_IN_LIMITS,
});
