import { SECOND } from '@domain/time';

const TIMEOUT_MS = 10 * SECOND;
const MAX_MEGABYTES = 5;

/** Says what an outside service did wrong, and never its address, which may hold a key. */
export class ProviderError extends Error {}

export interface JsonRequest extends Pick<RequestInit, 'headers' | 'redirect'> {
  /** What messages call the service. */
  service: string;
  url: string;
  timeoutMs?: number;
  /** Finds the service's own word for a refusal in the body that came with it. */
  reasonOf?: (body: unknown) => string | undefined;
}

async function readJson(response: Response, service: string): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;
    if (bytes > MAX_MEGABYTES * 1e6) {
      throw new ProviderError(`${service} sent more than ${MAX_MEGABYTES} MB.`);
    }
    chunks.push(chunk);
  }
  return new Response(Buffer.concat(chunks)).json().catch(() => undefined);
}

export async function fetchJson(request: JsonRequest): Promise<unknown> {
  const { service, url, timeoutMs = TIMEOUT_MS, reasonOf, ...init } = request;
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal });
    const body = await readJson(response, service);
    if (!response.ok) {
      const answer = [response.status, reasonOf?.(body)].filter(Boolean).join(' ');
      throw new ProviderError(`${service} answered ${answer}.`);
    }
    if (body === undefined) throw new ProviderError(`${service} did not send JSON.`);
    return body;
  } catch (error) {
    if (error instanceof ProviderError) throw error;
    throw new ProviderError(
      signal.aborted
        ? `${service} did not answer within ${timeoutMs / SECOND} s.`
        : `${service} could not be reached.`,
    );
  }
}
