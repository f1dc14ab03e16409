import type { SignInReply, UserStatusReply } from '../../../domain/account/signIn';
import { createPublicCallable, type Callable } from '../callable';
import type { Mailer } from '../mail/mailer';
import { requestSignInCode, verifySignInCode } from './codeSignIn';
import type { SignInLimits } from './limits';
import { exchangeSignInLink, prepareSignInLink } from './linkSignIn';
import { getUserStatus } from './userStatus';

export { deleteSignInData } from './codeStore';
export { DEFAULT_SIGN_IN_LIMITS, type SignInLimits } from './limits';

export interface SignInDependencies {
  readonly mailer: Mailer;
  readonly signInLimits: SignInLimits;
}

export interface SignInFunctions {
  readonly requestSignInCode: Callable<object>;
  readonly verifySignInCode: Callable<SignInReply>;
  readonly prepareSignInLink: Callable<object>;
  readonly exchangeSignInLink: Callable<SignInReply>;
  readonly getUserStatus: Callable<UserStatusReply>;
}

export function createSignInFunctions({ mailer, signInLimits }: SignInDependencies): SignInFunctions {
  return {
    requestSignInCode: createPublicCallable((data) => requestSignInCode(data, mailer, signInLimits, Date.now()), {
      secrets: mailer.secrets ?? [],
    }),
    verifySignInCode: createPublicCallable((data) => verifySignInCode(data, signInLimits, Date.now())),
    prepareSignInLink: createPublicCallable((data) => prepareSignInLink(data, signInLimits, Date.now())),
    exchangeSignInLink: createPublicCallable((_data, token) => exchangeSignInLink(token, Date.now())),
    getUserStatus: createPublicCallable(getUserStatus),
  };
}
