import { DrizzleQueryError } from 'drizzle-orm';

/** The driver's error behind a failed query, built or hand-written; `code` is its SQLSTATE. */
export function databaseCause(error: unknown): (Error & { code?: string }) | undefined {
  if (error instanceof DrizzleQueryError) return error.cause;
  return error instanceof Error && 'severity' in error ? error : undefined;
}
