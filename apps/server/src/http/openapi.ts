import { fastifySwagger } from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { problemSchema } from './problem.ts';

const problemResponse = {
  description: 'An RFC 9457 problem document',
  content: { 'application/problem+json': { schema: problemSchema } },
};

/** Describes the routes added after it, from the same schemas that check them. */
export async function describeApi(api: FastifyInstance): Promise<void> {
  await api.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Messenger Sales CRM', version: '1' },
      servers: [{ url: api.prefix }],
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
    transform(document) {
      const { route } = document;
      const schema = route.schema ?? {};
      const response = { ...(schema.response as object), default: problemResponse };
      const access = route.config?.public && { security: [] };
      return jsonSchemaTransform({ ...document, schema: { ...access, ...schema, response } });
    },
  });
  api.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, async () =>
    api.swagger(),
  );
}
