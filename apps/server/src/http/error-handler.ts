import { STATUS_CODES } from 'node:http';
import { Refusal, type FieldError, type RefusalCode } from '@crm/core/mutation';
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import { Problem } from './problem.ts';

const refusalStatuses: Record<RefusalCode, number> = {
  invalid: 400,
  expired: 402,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
};

export function answerWithProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, extras } = toProblem(error);
  if (status >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (extras.retryAfter) reply.header('retry-after', extras.retryAfter);
  const document = {
    type: 'about:blank',
    title: STATUS_CODES[status],
    status,
    detail: message,
    code,
    ...extras,
  };
  reply.code(status).type('application/problem+json').send(JSON.stringify(document));
}

function toProblem(error: FastifyError): Problem {
  if (error instanceof Problem) return error;
  if (error instanceof Refusal) {
    const { code, message, errors } = error.reason;
    return new Problem(refusalStatuses[code], code, message, errors.length > 0 ? { errors } : {});
  }
  if (error.validation) {
    const errors = error.validation.flatMap(toFieldErrors);
    return new Problem(400, 'invalid', errors[0]?.message ?? error.message, { errors });
  }

  // Fastify's own, about the request as a whole: broken JSON, a body too large, a wrong type.
  const { statusCode = 500, message } = error;
  if (statusCode === 400)
    return new Problem(400, 'invalid', message, { errors: [{ field: 'body', message }] });
  if (statusCode < 500)
    return new Problem(statusCode, statusCode === 413 ? 'tooLarge' : 'unsupported', message);
  return new Problem(500, 'internal', 'Something went wrong on the server. Try again.');
}

function toFieldErrors({
  keyword,
  instancePath,
  message,
  params,
}: FastifySchemaValidationError): FieldError[] {
  if (keyword === 'unrecognized_keys') {
    return (params.keys as string[]).map((field) => ({
      field,
      message: 'This field cannot be set.',
    }));
  }
  return [
    { field: instancePath.slice(1).replaceAll('/', '.') || 'body', message: String(message) },
  ];
}
