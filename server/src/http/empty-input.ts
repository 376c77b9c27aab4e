import type { FastifyInstance } from 'fastify';

/** Many clients send a JSON content type with no body, and `sort=` for a parameter that has no value. */
export function takeEmptyAsAbsent(api: FastifyInstance) {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') done(null, undefined);
    else void parseJson(request, text, done);
  });
  api.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    const given = Object.entries(request.query as object).filter(([, value]) => value !== '');
    request.query = Object.fromEntries(given);
    done();
  });
}
