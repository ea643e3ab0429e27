import type {Network} from '../../core/ports/devices';
import {
  hasStatus,
  isUnanswered,
  ServerClient,
  type ServerAccess,
} from '../ServerClient';
import type {SignIn} from './remembered';

export interface Credentials {
  serverUrl: string;
  email: string;
  password: string;
}

export type AuthRoute = 'login' | 'signup';

/** The user's id names a file on the phone. */
const SAFE_ID = /^[\w-]{1,100}$/;

export async function requestSignIn(
  network: Network,
  route: AuthRoute,
  {serverUrl, email, password}: Credentials,
): Promise<SignIn> {
  const server = new ServerClient(network, () => ({
    url: serverUrl,
    token: null,
  }));
  const reply = await server
    .call<Partial<SignIn> | null>('POST', `/auth/${route}`, {email, password})
    .catch(error => {
      throw isUnanswered(error)
        ? new Error(
            `No answer from the server at ${serverUrl}. Check your signal and the address.`,
          )
        : error;
    });
  if (
    !reply?.token ||
    !reply.user?.email ||
    !SAFE_ID.test(reply.user.id ?? '')
  ) {
    throw new Error(
      `${serverUrl} is not a Planter Tracker server. Check the address.`,
    );
  }
  return {serverUrl, token: reply.token, user: reply.user};
}

/** Nothing waits on this: out of signal, the token is forgotten here and lapses on the server. */
export function revoke(network: Network, {serverUrl, token}: SignIn): void {
  new ServerClient(network, () => ({url: serverUrl, token}))
    .call('POST', '/auth/logout')
    .catch(() => {});
}

/** A client that tells its account when the server no longer takes the token. */
export class SignedInClient extends ServerClient {
  constructor(
    network: Network,
    private readonly current: () => ServerAccess,
    private readonly onExpired: () => void,
  ) {
    super(network, current);
  }

  async call<Reply>(
    ...request: Parameters<ServerClient['call']>
  ): Promise<Reply> {
    const {token} = this.current();
    try {
      return await super.call<Reply>(...request);
    } catch (error) {
      // A slow refusal of the old token says nothing about the new one.
      if (hasStatus(error, 401) && token === this.current().token) {
        this.onExpired();
      }
      throw error;
    }
  }
}
