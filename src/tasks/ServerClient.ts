import {
  focusManager,
  MutationObserver,
  QueryClient,
} from '@tanstack/react-query';
import type {Network} from '../core/ports/devices';

const calls = new QueryClient({
  defaultOptions: {
    // No wait before a retry, as a locked screen could stall it for hours.
    mutations: {networkMode: 'always', gcTime: 0, retryDelay: 0},
  },
});
// Otherwise a retry waits for the app to be in front.
focusManager.setFocused(true);

export class ServerError extends Error {
  /** `status` is null when no answer came. */
  constructor(
    readonly status: number | null = null,
    message = 'No answer from the server. Check your signal.',
  ) {
    super(message);
  }
}

export const hasStatus = (error: unknown, status: number | null): boolean =>
  error instanceof ServerError && error.status === status;

export const isUnanswered = (error: unknown): boolean => hasStatus(error, null);

interface CallOptions {
  /** For all tries together. */
  timeoutMs?: number;
  /** How often to try again when the connection drops, as it does between two masts. */
  retries?: number;
  /** Gives the call up at once, as a time-out does. */
  signal?: AbortSignal;
}

/** JSON calls to the app's backend. A refusal carries the server's own message. */
export class ServerClient {
  constructor(
    private readonly network: Network,
    private readonly access: () => {url: string; token: string | null},
    private readonly onExpired?: () => void,
  ) {}

  async call<Reply>(
    method: 'GET' | 'POST' | 'PUT' | 'DELETE',
    path: string,
    body?: object,
    {timeoutMs = 15_000, retries = 1, signal}: CallOptions = {},
  ): Promise<Reply> {
    if (signal?.aborted) {
      throw new ServerError();
    }
    const {url, token} = this.access();
    const abort = new AbortController();
    const request = {
      method,
      headers: {
        ...(body && {'Content-Type': 'application/json'}),
        ...(token && {Authorization: `Bearer ${token}`}),
      },
      body: body && JSON.stringify(body),
      signal: abort.signal,
    };
    const call = new MutationObserver(calls, {
      mutationFn: () => this.send<Reply>(url + path, request),
      retry: (tried, error) =>
        tried < retries && isUnanswered(error) && !abort.signal.aborted,
    });
    const giveUp = (): void => abort.abort();
    const timer = setTimeout(giveUp, timeoutMs);
    signal?.addEventListener('abort', giveUp);
    try {
      return await new Promise((resolve, reject) => {
        abort.signal.addEventListener('abort', () => reject(new ServerError()));
        call.mutate().then(resolve, reject);
      });
    } catch (error) {
      // A slow refusal of the old token says nothing about the new one.
      if (hasStatus(error, 401) && token === this.access().token) {
        this.onExpired?.();
      }
      throw error;
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', giveUp);
      call.reset();
    }
  }

  private async send<Reply>(url: string, request: RequestInit): Promise<Reply> {
    let response: Response;
    let reply: Reply & {message?: string};
    try {
      response = await this.network.fetch(url, request);
      // What is not JSON came from a proxy or a hotspot, and its status says nothing about the account.
      reply = (await response.json()) as typeof reply;
    } catch (error) {
      throw error instanceof URIError ? error : new ServerError();
    }
    if (!response.ok) {
      const message =
        reply?.message ?? `The server answered ${response.status}.`;
      throw new ServerError(response.status, message);
    }
    return reply;
  }
}
