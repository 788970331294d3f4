import type { Context, ErrorHandler } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';
import type { FailureReply } from '@domain/api';
import { describeError, isOutage } from '../db/errors';

export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const badRequest = (message: string) =>
  new ApiError(400, 'bad_request', message);

const reply = (context: Context, { status, code, message }: ApiError) =>
  context.json<FailureReply>({ error: { code, message } }, status);

export const answerFailure =
  (log: Logger): ErrorHandler =>
  (error, context) => {
    if (error instanceof ApiError) return reply(context, error);
    log.error(describeError(error), 'request failed');
    return reply(
      context,
      isOutage(error)
        ? new ApiError(
            503,
            'database_unavailable',
            'The database isn’t answering, try again.',
          )
        : new ApiError(
            500,
            'internal',
            'Something went wrong on our side, try again.',
          ),
    );
  };
