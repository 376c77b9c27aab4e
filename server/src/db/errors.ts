import { DrizzleQueryError } from 'drizzle-orm';

/** The driver's error behind a failed query; `code` is its SQLSTATE. */
export function databaseCause(error: unknown): (Error & { code?: string }) | undefined {
  return error instanceof DrizzleQueryError ? error.cause : undefined;
}
