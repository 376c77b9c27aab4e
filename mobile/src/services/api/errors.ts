/** A refusal carries the server's code. `offline` and `serverError` are the app's own. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** 0 when no answer came. */
    readonly status: number,
    /** What is needed to recover, such as the new total. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** The server understood and said no, so trying again unchanged will not help. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status >= 400 && error.status < 500 && error.status !== 429;
