import swagger from '@fastify/swagger';
import fastJson, { type AnySchema } from 'fast-json-stringify';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../package.json';

/** Makes the routes' zod schemas check each request, write each reply and describe the API. */
export async function applySchemas(api: FastifyInstance) {
  api.setValidatorCompiler(validatorCompiler);

  // A compiled writer sends only the fields of the schema, as zod would, at a fraction of the cost.
  const writers = new Map<z.ZodType, (reply: unknown) => string>();
  api.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const write =
      writers.get(schema) ??
      fastJson(z.toJSONSchema(schema, { target: 'openapi-3.0', unrepresentable: 'any' }) as AnySchema);
    writers.set(schema, write);
    return write;
  });

  // Many clients label every request as JSON, also one with no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Indoor Football Booking', version },
      components: {
        securitySchemes: { idToken: { type: 'http', scheme: 'bearer', description: 'A Firebase ID token' } },
      },
    },
    transform: (document) => {
      const { schema, url } = jsonSchemaTransform(document);
      const security = document.route.config?.access === 'public' ? [] : [{ idToken: [] }];
      return { url, schema: { ...schema, security } };
    },
  });
}
