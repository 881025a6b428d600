import type {FastifyInstance} from 'fastify';

/** Accepts only JSON. Many HTTP clients send its content type with no body, which counts as no body. */
export function registerJsonBodyParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => {
      if (body === '') {
        done(null, undefined);
      } else {
        parseJson(request, body, done);
      }
    },
  );
}
