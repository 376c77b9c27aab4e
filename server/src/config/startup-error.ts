/** A cause that the operator can fix. The command line prints the message alone, without a stack. */
export class StartupError extends Error {}
