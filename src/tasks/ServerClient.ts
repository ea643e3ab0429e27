import type {Network} from '../core/ports/devices';

const TIMEOUT_MS = 15_000;

export class ServerError extends Error {
  /** `status` is null when no answer came. */
  constructor(
    message: string,
    readonly status: number | null,
  ) {
    super(message);
  }
}

export interface ServerAccess {
  url: string;
  token: string | null;
}

/** JSON calls to the app's backend. A refusal carries the server's own message. */
export class ServerClient {
  constructor(
    private readonly network: Network,
    private readonly access: () => ServerAccess,
  ) {}

  async call<Reply>(
    method: 'GET' | 'POST' | 'PUT',
    path: string,
    body?: object,
    timeoutMs = TIMEOUT_MS,
  ): Promise<Reply> {
    const {url, token} = this.access();
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    let status: number;
    let reply: Reply & {message?: string};
    try {
      const response = await this.network.fetch(url + path, {
        method,
        headers: {
          ...(body && {'Content-Type': 'application/json'}),
          ...(token && {Authorization: `Bearer ${token}`}),
        },
        body: body && JSON.stringify(body),
        signal: abort.signal,
      });
      status = response.status;
      reply = (await response.json()) as typeof reply;
    } catch {
      const unencrypted = url.startsWith('http:')
        ? ' A release build of the app needs one that begins with https://.'
        : '';
      throw new ServerError(
        `No answer from the server at ${url}. Check your signal and the server's address.${unencrypted}`,
        null,
      );
    } finally {
      clearTimeout(timer);
    }
    if (status >= 400) {
      throw new ServerError(
        reply.message ?? `The server answered ${status}.`,
        status,
      );
    }
    return reply;
  }
}
