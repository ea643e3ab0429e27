import {createStore} from 'zustand/vanilla';
import {messageOf} from '../../core/forms';
import {inTurn} from '../../core/inTurn';
import type {Devices} from '../../core/ports/devices';
import {DEFAULT_SETTINGS} from '../../core/records/settings';
import type {Settings} from '../../core/records/types';
import {Database} from '../../database/Database';
import {Notices} from '../notices/Notices';
import {openFarm, type Farm} from '../openFarm';
import {hasStatus} from '../ServerClient';
import {
  clientOf,
  requestSignIn,
  revoke,
  type AuthRoute,
  type Credentials,
} from './auth';
import {Farewells} from './Farewells';
import {currentFileName, eraseFarm, setAside} from './farmFiles';
import {deviceIdOf, recall, remember, type SignIn} from './remembered';
import {followSettings, saveSettings} from './settings';

export interface AccountState {
  phase: 'starting' | 'signedOut' | 'open' | 'failed';
  /** Why the records did not open. */
  problem: string | null;
  /** How the deletion of an account ended, for the sign-in screen. */
  deletionNote: string | null;
  farm: Farm | null;
  email?: string;
  serverUrl: string;
  /** The server refuses the token. Only backup and sharing wait on a new one. */
  expired: boolean;
  settings: Settings;
}

/** Who is signed in on this phone, and their open farm. */
export class Account {
  readonly store;
  readonly notices: Notices;
  private readonly farewells: Farewells;
  private signedIn: SignIn | null = null;
  private readonly inTurn = inTurn();

  constructor(
    readonly devices: Devices,
    defaultServerUrl: string,
    readonly privacyPolicyUrl = '',
  ) {
    this.notices = new Notices(devices.phone);
    this.farewells = new Farewells(devices);
    this.store = createStore<AccountState>(() => ({
      phase: 'starting',
      problem: null,
      deletionNote: null,
      farm: null,
      serverUrl: defaultServerUrl,
      expired: false,
      settings: DEFAULT_SETTINGS,
    }));
  }

  /** Opens the cached sign-in, if any, without asking the server. Does nothing if a farm is open. */
  start(): Promise<void> {
    void this.farewells.send();
    return this.inTurn(() => this.open());
  }

  async signIn(route: AuthRoute, credentials: Credentials): Promise<void> {
    const {network, keyValue} = this.devices;
    const signIn = await requestSignIn(network, route, credentials);
    await this.inTurn(async () => {
      await this.close();
      await remember(keyValue, 'serverUrl', signIn.serverUrl);
      await remember(keyValue, 'signIn', signIn);
      await this.open();
    });
  }

  /** Gets a new token for the open farm, which goes on weighing meanwhile. */
  async signInAgain(password: string): Promise<void> {
    const {network, keyValue} = this.devices;
    const signedIn = this.signedIn!;
    const {serverUrl, user} = signedIn;
    const credentials = {serverUrl, email: user.email, password};
    const renewed = await requestSignIn(network, 'login', credentials);
    if (renewed.user.id !== user.id) {
      revoke(network, renewed);
      throw new Error(
        'The server now has a different account under this email. Export your reports, then sign out and sign in.',
      );
    }
    await this.inTurn(async () => {
      if (this.signedIn === signedIn) {
        await remember(keyValue, 'signIn', renewed);
        signedIn.token = renewed.token;
        this.store.setState({expired: false});
      }
    });
  }

  /** Forgets the token. The account's records stay on the phone for its next sign-in. */
  signOut(): Promise<void> {
    return this.inTurn(async () => {
      const {signedIn, devices} = this;
      const sharing = this.store.getState().farm?.sharing.store.getState();
      if (signedIn && sharing?.revoking) {
        await this.farewells.add({...signedIn, shareCode: sharing.revokedCode});
      }
      await remember(devices.keyValue, 'signIn', null);
      await this.close();
      if (signedIn && !sharing?.revoking) {
        revoke(devices.network, signedIn);
      }
    });
  }

  /** Removes the account from the server, and then its records from this phone. */
  async deleteAccount(password: string): Promise<void> {
    const {devices} = this;
    const signedIn = this.signedIn!;
    // A fresh token is refused only if a first try, whose reply was lost, went through.
    await this.signInAgain(password);
    await clientOf(devices.network, signedIn)
      .call('DELETE', '/account', {password})
      .catch(error => hasStatus(error, 401) || Promise.reject(error));
    await this.inTurn(async () => {
      let deletionNote = 'Your account and its records have been deleted.';
      try {
        await this.close();
        await eraseFarm(devices, signedIn.user.id);
      } catch (error) {
        deletionNote = `Your account has been deleted, but not this phone's copy (${messageOf(error)}). Uninstall the app to remove it.`;
      }
      await remember(devices.keyValue, 'signIn', null);
      this.store.setState({deletionNote});
    });
  }

  /** For records that will not open: an empty database takes their place, and the backup fills it. */
  startFromBackup(): Promise<void> {
    return this.inTurn(async () => {
      if (this.signedIn && !this.store.getState().farm) {
        await setAside(this.devices, this.signedIn.user.id);
        await this.open();
      }
    });
  }

  changeSettings(change: Partial<Settings>): Promise<void> {
    return this.inTurn(async () => {
      const {farm} = this.store.getState();
      if (farm) {
        await saveSettings(farm.database, change);
      }
    });
  }

  private async open(): Promise<void> {
    const {devices, store} = this;
    if (store.getState().farm) {
      return;
    }
    try {
      const [signIn, serverUrl, settings] = await Promise.all([
        recall(devices.keyValue, 'signIn'),
        recall(devices.keyValue, 'serverUrl'),
        recall(devices.keyValue, 'settings'),
      ]);
      store.setState(state => ({
        email: signIn?.user.email,
        serverUrl: serverUrl ?? state.serverUrl,
        settings: settings ?? DEFAULT_SETTINGS,
      }));
      this.signedIn = signIn;
      const farm = signIn && (await this.openFarmOf(signIn));
      store.setState({phase: farm ? 'open' : 'signedOut', farm, problem: null});
    } catch (error) {
      store.setState({phase: 'failed', problem: messageOf(error)});
    }
  }

  private async openFarmOf(signIn: SignIn): Promise<Farm> {
    const {devices, notices: notifier} = this;
    const {keyValue, network, clock} = devices;
    const userId = signIn.user.id;
    const deviceId = await deviceIdOf(devices);
    const server = clientOf(network, signIn, () => this.expire(signIn));
    const driver = await devices.openSql(
      await currentFileName(devices, userId),
    );
    try {
      const database = await Database.open(driver, () => clock.wallMs());
      await followSettings(database, keyValue, settings =>
        this.store.setState({settings}),
      );
      const workspace = {database, devices, notifier, server, userId, deviceId};
      return await openFarm(workspace);
    } catch (error) {
      await driver.close();
      throw error;
    }
  }

  private expire(signIn: SignIn): void {
    if (this.signedIn === signIn && !this.store.getState().expired) {
      this.store.setState({expired: true});
      this.notices.notify(
        'Your sign-in has expired',
        'Weighing carries on. Sign in again in Settings to resume backup.',
      );
    }
  }

  private async close(): Promise<void> {
    const {farm} = this.store.getState();
    this.signedIn = null;
    this.store.setState({
      phase: 'signedOut',
      farm: null,
      deletionNote: null,
      expired: false,
    });
    await farm?.close();
    this.notices.clear();
  }
}
