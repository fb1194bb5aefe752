import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import { sessionOf } from '../auth/authenticate.ts';

/** One line for each request. It names the route and never the URL, which can hold a search. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override serverListening(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const status = reply.statusCode;
    request.log[status < 400 ? 'debug' : 'info'](
      {
        method: request.method,
        route: request.routeOptions.url,
        status,
        milliseconds: Math.round(reply.elapsedTime),
        ip: request.ip,
        memberId: sessionOf(request)?.memberId,
        err: error ?? undefined,
      },
      'Answered a request',
    );
  }
}
