import type {Network} from '../../core/ports/devices';
import {isUnanswered, ServerClient} from '../ServerClient';
import type {SignIn} from './remembered';

export type Credentials = Record<'serverUrl' | 'email' | 'password', string>;
export type AuthRoute = 'login' | 'signup';

/** The user's id names a file on the phone. */
const SAFE_ID = /^[\w-]{1,100}$/;

/** It reads the token at each call, so a renewed one needs no new client. */
export const clientOf = (
  network: Network,
  access: {serverUrl: string; token?: string},
  onExpired?: () => void,
): ServerClient =>
  new ServerClient(
    network,
    () => ({url: access.serverUrl, token: access.token ?? null}),
    onExpired,
  );

export async function requestSignIn(
  network: Network,
  route: AuthRoute,
  {serverUrl, email, password}: Credentials,
): Promise<SignIn> {
  const silence = `No answer from the server at ${serverUrl}. Check your signal and the address.`;
  const reply = await clientOf(network, {serverUrl})
    .call<Partial<SignIn> | null>('POST', `/auth/${route}`, {email, password})
    .catch(error => {
      throw isUnanswered(error) ? new Error(silence) : error;
    });
  const {token, user} = reply ?? {};
  if (!token || !user?.email || !SAFE_ID.test(user.id ?? '')) {
    throw new Error(
      `${serverUrl} is not a Planter Tracker server. Check the address.`,
    );
  }
  return {serverUrl, token, user};
}

/** Nothing waits on this: out of signal, the token is forgotten here and lapses on the server. */
export function revoke(network: Network, signIn: SignIn): void {
  clientOf(network, signIn)
    .call('POST', '/auth/logout')
    .catch(() => {});
}
