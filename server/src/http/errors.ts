import type { ErrorBody } from '@giftshop/contract/http/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { databaseCause } from '../db/errors';
import { invalid, notFound, Refusal } from '../shop/refusal';

const codesByStatus: Record<number, string> = { 404: 'notFound', 413: 'tooLarge', 429: 'tooManyRequests' };

function refusalFor(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    // A link that was cut short or mistyped names nothing, like one whose order is gone.
    if (
      error.validationContext === 'params' &&
      error.validation.every(({ params }) => params.format === 'uuid')
    )
      return notFound('That');
    const causes = error.validation.slice(0, 5).map(({ instancePath, message }) => {
      const field = instancePath.slice(1).replaceAll('/', '.');
      return field ? `${field}: ${message}` : message;
    });
    return invalid('invalid', causes.join('; '));
  }
  // Class 22 is PostgreSQL's own check of a value, such as a NUL in text.
  if (databaseCause(error)?.code?.startsWith('22')) {
    return invalid('invalid', 'A value is out of range or holds a character that cannot be stored.');
  }
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode < 400 || statusCode >= 500) return undefined;
  return new Refusal(statusCode, codesByStatus[statusCode] ?? 'invalid', (error as FastifyError).message);
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = refusalFor(error);
  if (!refusal) request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  const body: ErrorBody = refusal
    ? { code: refusal.code, message: refusal.message, details: refusal.details }
    : { code: 'serverError', message: 'Something went wrong. Try again.' };
  void reply
    .code(refusal?.status ?? 500)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(JSON.stringify(body));
}
