import {createStore} from 'zustand/vanilla';
import {messageOf} from '../../core/forms';
import {inTurn} from '../../core/inTurn';
import type {Devices} from '../../core/ports/devices';
import {DEFAULT_SETTINGS} from '../../core/records/settings';
import type {Settings, User} from '../../core/records/types';
import {Database} from '../../database/Database';
import {Notices} from '../notices/Notices';
import {openFarm, type Farm} from '../openFarm';
import {ServerClient} from '../ServerClient';
import {
  requestDeletion,
  requestSignIn,
  revoke,
  type AuthRoute,
  type Credentials,
} from './auth';
import {Farewells} from './Farewells';
import {currentFileName, eraseFarm, setAside} from './farmFiles';
import {deviceIdOf, recall, remember, type SignIn} from './remembered';
import {followSettings, saveSettings, type Preferences} from './settings';

export interface AccountState {
  phase: 'starting' | 'signedOut' | 'open' | 'failed';
  /** Why the records did not open. */
  problem: string | null;
  /** How the deletion of an account ended, for the sign-in screen. */
  deletionNote: string | null;
  farm: Farm | null;
  user: User | null;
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
  /** The open farm's client reads its token from here, so a new token needs no reopening. */
  private held: {signIn: SignIn} | null = null;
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
      user: null,
      serverUrl: defaultServerUrl,
      expired: false,
      settings: DEFAULT_SETTINGS,
    }));
  }

  /** Opens the cached sign-in, if any, without asking the server. Does nothing if a farm is open. */
  start(): Promise<void> {
    this.farewells.resume();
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
    const {held, devices} = this;
    if (!held) {
      return;
    }
    const {serverUrl, user} = held.signIn;
    const signIn = await requestSignIn(devices.network, 'login', {
      serverUrl,
      email: user.email,
      password,
    });
    if (signIn.user.id !== user.id) {
      revoke(devices.network, signIn);
      throw new Error(
        'The server now has a different account under this email. Export your reports, then sign out and sign in.',
      );
    }
    await this.inTurn(async () => {
      if (this.held === held) {
        await remember(devices.keyValue, 'signIn', signIn);
        held.signIn = signIn;
        this.store.setState({expired: false});
      }
    });
  }

  /** Forgets the token. The account's records stay on the phone for its next sign-in. */
  signOut(): Promise<void> {
    return this.inTurn(async () => {
      const {keyValue, network} = this.devices;
      const signIn = this.held?.signIn;
      const sharing = this.store.getState().farm?.sharing.store.getState();
      if (signIn && sharing?.revoking) {
        await this.farewells.add({...signIn, shareCode: sharing.revokedCode});
      }
      await remember(keyValue, 'signIn', null);
      await this.close();
      if (signIn && !sharing?.revoking) {
        revoke(network, signIn);
      }
    });
  }

  /** Removes the account from the server, and then its records from this phone. */
  async deleteAccount(password: string): Promise<void> {
    await this.signInAgain(password);
    const {devices, held} = this;
    if (!held) {
      return;
    }
    await requestDeletion(devices.network, held.signIn, password);
    await this.inTurn(async () => {
      let deletionNote = 'Your account and its records have been deleted.';
      try {
        await this.close();
        await eraseFarm(devices, held.signIn.user.id);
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
      if (this.held && !this.store.getState().farm) {
        await setAside(this.devices, this.held.signIn.user.id);
        await this.open();
      }
    });
  }

  changeSettings(change: Partial<Preferences>): Promise<void> {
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
        user: signIn?.user ?? null,
        serverUrl: signIn?.serverUrl ?? serverUrl ?? state.serverUrl,
        settings: settings ?? DEFAULT_SETTINGS,
      }));
      this.held = signIn && {signIn};
      const farm = this.held && (await this.openFarmOf(this.held));
      store.setState({phase: farm ? 'open' : 'signedOut', farm, problem: null});
    } catch (error) {
      store.setState({phase: 'failed', problem: messageOf(error)});
    }
  }

  private async openFarmOf(held: {signIn: SignIn}): Promise<Farm> {
    const {devices} = this;
    const userId = held.signIn.user.id;
    const deviceId = await deviceIdOf(devices);
    const server = new ServerClient(
      devices.network,
      () => ({url: held.signIn.serverUrl, token: held.signIn.token}),
      () => this.held === held && this.expire(),
    );
    const driver = await devices.openSql(
      await currentFileName(devices, userId),
    );
    try {
      const database = await Database.open(driver, () =>
        devices.clock.wallMs(),
      );
      await followSettings(database, devices.keyValue, settings =>
        this.store.setState({settings}),
      );
      return await openFarm({
        database,
        devices,
        notifier: this.notices,
        server,
        userId,
        deviceId,
      });
    } catch (error) {
      await driver.close();
      throw error;
    }
  }

  private expire(): void {
    if (!this.store.getState().expired) {
      this.store.setState({expired: true});
      this.notices.notify(
        'Your sign-in has expired',
        'Weighing carries on. Sign in again in Settings to resume backup.',
      );
    }
  }

  private async close(): Promise<void> {
    const {farm} = this.store.getState();
    this.held = null;
    this.store.setState({
      phase: 'signedOut',
      farm: null,
      user: null,
      deletionNote: null,
      expired: false,
    });
    await farm?.close();
    this.notices.clear();
  }
}
