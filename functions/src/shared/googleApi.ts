import * as v from 'valibot';

const ErrorBodySchema = v.object({
  error: v.object({
    errors: v.array(v.object({ reason: v.pipe(v.string(), v.regex(/^[a-z]{1,48}$/i)) })),
  }),
});

/**
 * Returns the reason code in a Google API error `body`, such as `quotaExceeded`. The error's message
 * is omitted, because it can quote the API key or the request.
 */
export function parseGoogleErrorReason(body: unknown): string | undefined {
  return v.is(ErrorBodySchema, body) ? body.error.errors[0]?.reason : undefined;
}
