import { STATUS_CODES } from 'node:http';
import { promisify } from 'node:util';
import { brotliDecompress, unzip } from 'node:zlib';
import { Agent, parseMIMEType, request, type Dispatcher } from 'undici';
import { SECOND } from '@domain/time';
import { guardedConnector } from './addressGuard';
import type { AddressPolicy } from './addressPolicy';
import { FeedError } from './feedError';
import { webUrl } from './links';

export const MAX_FEED_BYTES = 10 * 1024 * 1024;
const TOO_LARGE = 'The feed is larger than 10 MB.';
const TIME_LIMIT = 15 * SECOND;
const MAX_REDIRECTS = 5;
/** It must be fit to send back, and short enough to store for every source in one document. */
const USABLE_VALIDATOR = /^[ -~]{1,200}$/;

const PERMANENT_REDIRECTS = [301, 308];
const REDIRECTS = [...PERMANENT_REDIRECTS, 302, 303, 307];

const DECOMPRESSORS = new Map([
  ['gzip', promisify(unzip)],
  ['x-gzip', promisify(unzip)],
  ['deflate', promisify(unzip)],
  ['br', promisify(brotliDecompress)],
]);

const NETWORK_FAULTS: Record<string, string> = {
  UND_ERR_RES_EXCEEDED_MAX_SIZE: TOO_LARGE,
  ERR_BUFFER_TOO_LARGE: TOO_LARGE,
  ENOTFOUND: "The feed's host name was not found.",
  ECONNREFUSED: 'The server refused the connection.',
  ECONNRESET: 'The server dropped the connection.',
  UND_ERR_SOCKET: 'The server dropped the connection.',
};

export interface FeedAccess {
  allowsAddress: AddressPolicy;
  /** Where an outlet can reach whoever is polling it. It goes in the User-Agent. */
  contactUrl?: string;
  timeLimitMs?: number;
}

/** What a server gave with a feed, by which it can later say that nothing has changed. */
export interface Validators {
  etag?: string;
  lastModified?: string;
}

export interface FeedBody {
  bytes: Buffer;
  /** Where it came from, after redirects. */
  url: string;
  charset?: string;
}

export interface Download {
  /** Null if the feed has not changed. */
  body: FeedBody | null;
  validators: Validators;
  /** Set if every redirect on the way was permanent. */
  movedTo: string | null;
}

/** Downloads feeds within the limits. Close it when done. */
export class FeedClient {
  private readonly agent: Agent;
  private readonly timeLimitMs: number;
  private readonly userAgent: string;

  constructor({ allowsAddress, contactUrl, timeLimitMs = TIME_LIMIT }: FeedAccess) {
    this.timeLimitMs = timeLimitMs;
    this.userAgent = `Hashmark/1.0 (feed reader${contactUrl ? `; +${contactUrl}` : ''})`;
    this.agent = new Agent({
      connect: guardedConnector(allowsAddress, timeLimitMs),
      maxResponseSize: MAX_FEED_BYTES,
      // No keep-alive: a server may close an idle connection just as it is used again.
      pipelining: 0,
    });
  }

  async download(feedUrl: string, validators: Validators = {}): Promise<Download> {
    const signal = AbortSignal.timeout(this.timeLimitMs);
    try {
      return await this.follow(feedUrl, validators, signal);
    } catch (error) {
      if (error instanceof FeedError) throw error;
      if (signal.aborted) {
        throw new FeedError(`The feed took longer than ${this.timeLimitMs / SECOND} seconds.`);
      }
      const { code = '', message } = error as NodeJS.ErrnoException;
      throw new FeedError(NETWORK_FAULTS[code] ?? `The download failed: ${message || code}.`);
    }
  }

  close(): Promise<void> {
    return this.agent.destroy();
  }

  private async follow(feedUrl: string, sent: Validators, signal: AbortSignal): Promise<Download> {
    const headers = {
      'user-agent': this.userAgent,
      accept: 'application/rss+xml, application/atom+xml, application/feed+json, */*;q=0.8',
      'accept-encoding': 'gzip, br',
      'if-none-match': sent.etag,
      'if-modified-since': sent.lastModified,
    };
    let url = feedUrl;
    let permanent = true;
    for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
      const reply = await request(url, { dispatcher: this.agent, headers, signal });
      const status = reply.statusCode;
      const movedTo = permanent && url !== feedUrl ? url : null;
      if (status < 300) {
        return { body: await readBody(reply, url), validators: validatorsOf(reply), movedTo };
      }
      await reply.body.dump();
      if (status === 304) return { body: null, validators: sent, movedTo };
      if (!REDIRECTS.includes(status)) throw refusalOf(reply);

      const target = webUrl(header(reply, 'location'), url);
      if (!target) throw new FeedError('The feed redirects to something that is no web address.');
      permanent &&= PERMANENT_REDIRECTS.includes(status);
      url = target;
    }
    throw new FeedError(`The feed redirects more than ${MAX_REDIRECTS} times.`);
  }
}

type Reply = Dispatcher.ResponseData;

function header({ headers }: Reply, name: string): string | undefined {
  return [headers[name]].flat()[0];
}

async function readBody(reply: Reply, url: string): Promise<FeedBody> {
  const received = Buffer.from(await reply.body.arrayBuffer());
  const decompress = DECOMPRESSORS.get(header(reply, 'content-encoding')?.toLowerCase() ?? '');
  const mimeType = parseMIMEType(header(reply, 'content-type') ?? '');
  return {
    bytes: (await decompress?.(received, { maxOutputLength: MAX_FEED_BYTES })) ?? received,
    url,
    charset: mimeType === 'failure' ? undefined : mimeType.parameters.get('charset'),
  };
}

function validatorsOf(reply: Reply): Validators {
  const [etag, lastModified] = ['etag', 'last-modified']
    .map((name) => header(reply, name))
    .map((value) => (USABLE_VALIDATOR.test(value ?? '') ? value : undefined));
  return { etag, lastModified };
}

function refusalOf(reply: Reply): FeedError {
  const status = reply.statusCode;
  return new FeedError(`The server answered ${status} (${STATUS_CODES[status] ?? 'unknown'}).`, {
    status,
    retryAfter: header(reply, 'retry-after'),
  });
}
