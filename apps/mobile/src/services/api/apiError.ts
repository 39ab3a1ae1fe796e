/** A call that failed. Its message is fit to show a person. */
export class ApiError extends Error {
  /** `null` when no answer came. */
  readonly status: number | null;

  constructor(status: number | null, message: string) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
  }
}

export function unreachable(): ApiError {
  return new ApiError(null, 'Can’t reach the server. Check your connection and try again.');
}

/** The error for an answer. A proxy's error page has no message of ours. */
export function refusal(status: number, body: unknown): ApiError {
  const { message } = Object(body) as { message?: unknown };
  return new ApiError(
    status,
    typeof message === 'string' ? message : 'The server had a problem. Try again in a moment.',
  );
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}
