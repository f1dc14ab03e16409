export type CallableName =
  | 'requestSignInCode'
  | 'verifySignInCode'
  | 'prepareSignInLink'
  | 'exchangeSignInLink'
  | 'getUserStatus'
  | 'sync'
  | 'startUpload'
  | 'finishUpload'
  | 'redeemReceipt'
  | 'deleteAccount';

/** Invokes a Cloud Function with the user's ID token. Rejects only with `CallError`; the caller validates the reply. */
export type CallFunction = (name: CallableName, request: object) => Promise<unknown>;
