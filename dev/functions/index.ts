import { createFunctions } from '../../functions/src/createFunctions';
import { localInboxMailer, RELAXED_SIGN_IN_LIMITS } from './localSignIn';

export const {
  requestSignInCode,
  verifySignInCode,
  prepareSignInLink,
  exchangeSignInLink,
  getUserStatus,
  sync,
  settle,
} = createFunctions({
  mailer: localInboxMailer,
  signInLimits: RELAXED_SIGN_IN_LIMITS,
});
