import { fastify, type FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';
import type { Subject } from '../subject.ts';
import { API_PREFIX } from './api.ts';

export async function createApp(services: Services, subjects: Subject[]): Promise<FastifyInstance> {
  const app = fastify();
  for (const subject of subjects) {
    await app.register(async (api) => subject.routes?.(api, services), { prefix: API_PREFIX });
  }
  return app;
}
