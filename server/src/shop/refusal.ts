/** A request that the shop turns down. It is answered as a 4xx `{code, message}` and rolls back its transaction. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}

type Details = Refusal['details'];

export const invalid = (code: string, message: string, details?: Details) =>
  new Refusal(400, code, message, details);

/** The request is well formed, but the shop's state does not allow it. */
export const conflict = (code: string, message: string, details?: Details) =>
  new Refusal(409, code, message, details);

/** Also for what belongs to someone else, so that its existence is not given away. */
export const notFound = (what: string) => new Refusal(404, 'notFound', `${what} was not found.`);

export const unauthorized = (message: string) => new Refusal(401, 'unauthorized', message);
