import swagger from '@fastify/swagger';
import fastJson, { type AnySchema } from 'fast-json-stringify';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../package.json';
import { clockText } from '../../src/types/api/common';
import { idempotencyKey } from '../../src/types/api/writes';

function compileWriter(schema: z.ZodType) {
  const json = z.toJSONSchema(schema, {
    target: 'openapi-3.0',
    unrepresentable: 'any',
    override({ zodSchema, jsonSchema }) {
      // The writer would validate each value to pick its branch, so a union's values are written as they are.
      delete jsonSchema.oneOf;
      if (zodSchema === clockText || (jsonSchema.type === 'string' && jsonSchema.enum))
        jsonSchema.format = 'unsafe';
    },
  });
  return fastJson(json as AnySchema);
}

const WriteHeaders = z.object({
  'Idempotency-Key': idempotencyKey.optional().describe('A repeat with the same key gets the first result'),
});

/** Makes the routes' zod schemas check each request, write each reply and describe the API. */
export async function applySchemas(api: FastifyInstance) {
  api.setValidatorCompiler(validatorCompiler);

  // A compiled writer sends only the fields of the schema, as zod would, at a fraction of the cost.
  const writers = new Map<z.ZodType, (reply: unknown) => string>();
  api.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const write = writers.get(schema) ?? compileWriter(schema);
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
      const { method, config } = document.route;
      const isPublic = config?.access === 'public';
      const headers = isPublic || method === 'GET' ? document.schema.headers : WriteHeaders;
      const { schema, url } = jsonSchemaTransform({ ...document, schema: { ...document.schema, headers } });
      return { url, schema: { ...schema, security: isPublic ? [] : [{ idToken: [] }] } };
    },
  });
}
