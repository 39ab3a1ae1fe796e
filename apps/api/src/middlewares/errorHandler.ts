import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { HttpError } from '../errors';

function refusalOf(error: FastifyError): HttpError | null {
  const { statusCode = 500, validation } = error;
  if (error instanceof HttpError) return error;
  if (statusCode === 413) return new HttpError(413, 'That is too large to send');
  if (statusCode >= 500) return null;
  return new HttpError(400, validation?.[0]?.message ?? 'The request could not be read');
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const refusal = refusalOf(error);
  if (refusal) return reply.code(refusal.statusCode).send({ message: refusal.message });
  request.log.error(error);
  return reply.code(500).send({ message: 'Something went wrong on our side. Try again shortly.' });
}

export function answerNotFound(_request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return reply.code(404).send({ message: 'There is nothing at this address' });
}
