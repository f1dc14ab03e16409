/** Values of `details.reason` in a callable's error. The app maps each to its own text. */
export const SERVER_ERROR_REASONS = [
  'unauthenticated',
  'invalidRequest',
  'requestTooLarge',
  'updateRequired',
  'accountDeleted',
  'invalidEmail',
  'invalidCode',
  'tooManyAttempts',
  'rateLimited',
  'mailFailed',
  'storageFull',
  'gone',
  'invalidReceipt',
  'receiptInUse',
  'verifierUnavailable',
] as const;

type ServerErrorReason = (typeof SERVER_ERROR_REASONS)[number];

/** `unreachable` and `timeout` are raised by the client when no reply with a reason arrives. */
export type CallErrorReason = ServerErrorReason | 'unreachable' | 'timeout';

/** A refused or failed call. Handlers throw it, and the client transport rebuilds it from `details.reason`. */
export class CallError extends Error {
  constructor(
    readonly reason: CallErrorReason,
    message: string = `Call failed with reason=${reason}`,
  ) {
    super(message);
    this.name = 'CallError';
  }
}

export function getCallErrorReason(error: unknown): CallErrorReason {
  return error instanceof CallError ? error.reason : 'unreachable';
}
