/** A failure whose message is enough to act on, so it is printed without a stack trace. */
export class RunnerError extends Error {}
