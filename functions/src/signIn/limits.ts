export interface SignInLimits {
  /** Minimum time between two codes for one address. */
  readonly requestIntervalMs: number;
  readonly requestsPerAddressPerDay: number;
  /** Wrong guesses for one address, over all of its codes. */
  readonly failedAttemptsPerAddressPerDay: number;
  /** Over all addresses, since a caller's IP address can be forged. Codes and links are counted separately. */
  readonly totalRequestsPerHour: number;
}

export const DEFAULT_SIGN_IN_LIMITS: SignInLimits = {
  requestIntervalMs: 30_000,
  requestsPerAddressPerDay: 10,
  failedAttemptsPerAddressPerDay: 15,
  totalRequestsPerHour: 1_000,
};
