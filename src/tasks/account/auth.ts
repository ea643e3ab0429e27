import type {Network} from '../../core/ports/devices';
import {hasStatus, isUnanswered, ServerClient} from '../ServerClient';
import type {SignIn} from './remembered';

export interface Credentials {
  serverUrl: string;
  email: string;
  password: string;
}

export type AuthRoute = 'login' | 'signup';

/** The user's id names a file on the phone. */
const SAFE_ID = /^[\w-]{1,100}$/;

const clientOf = (
  network: Network,
  url: string,
  token: string | null,
): ServerClient => new ServerClient(network, () => ({url, token}));

export async function requestSignIn(
  network: Network,
  route: AuthRoute,
  {serverUrl, email, password}: Credentials,
): Promise<SignIn> {
  const reply = await clientOf(network, serverUrl, null)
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
  clientOf(network, serverUrl, token)
    .call('POST', '/auth/logout')
    .catch(() => {});
}

/** The token must be fresh: its refusal then means that a first try, whose reply was lost, went through. */
export async function requestDeletion(
  network: Network,
  {serverUrl, token}: SignIn,
  password: string,
): Promise<void> {
  try {
    await clientOf(network, serverUrl, token).call('DELETE', '/account', {
      password,
    });
  } catch (error) {
    if (!hasStatus(error, 401)) {
      throw error;
    }
  }
}
