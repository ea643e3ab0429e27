import type {Network} from '../../src/core/ports/devices';
import {Database} from '../../src/database/Database';
import {localStateStatement} from '../../src/database/statements';
import {databaseFileName} from '../../src/tasks/account/farmFiles';
import {requestSignIn} from '../../src/tasks/account/auth';
import {remember, type SignIn} from '../../src/tasks/account/remembered';
import {SELECTED_EQUIPMENT} from '../../src/tasks/scale/selection';
import {ServerError} from '../../src/tasks/ServerClient';
import type {Machine} from '../rig/Machine';
import type {SimulatedPhone} from '../rig/SimulatedPhone';
import {FIELDS} from './catalog';
import {sampleFarm} from './sampleFarm';
import {sampleEquipmentId} from './workJob';

export const SAMPLE_ACCOUNT = {
  email: 'demo@example.com',
  password: 'sample-farm-demo',
};
const EMAIL_TAKEN = 409;
/** Older than any edit, so that loading the farm on a second phone undoes nothing done on the first. */
const SAMPLE_STAMP = Date.UTC(2020, 0);

async function signIn(network: Network, serverUrl: string): Promise<SignIn> {
  const credentials = {...SAMPLE_ACCOUNT, serverUrl};
  try {
    return await requestSignIn(network, 'signup', credentials);
  } catch (error) {
    if (error instanceof ServerError && error.status === EMAIL_TAKEN) {
      return requestSignIn(network, 'login', credentials);
    }
    throw error;
  }
}

/** Kills the app. Its next launch is signed in to the sample account, on the equipment that is `machine`. */
export async function installSampleFarm(
  phone: SimulatedPhone,
  machine: Machine,
  serverUrl: string,
): Promise<void> {
  const account = await signIn(phone.devices.network, serverUrl);
  phone.kill();
  const {openSql, keyValue, clock} = phone.devices;
  const database = await Database.open(
    await openSql(databaseFileName(account.user.id)),
    () => SAMPLE_STAMP,
  );
  const present = await database.get('fields', FIELDS.home.id);
  await database.save(present ? [] : sampleFarm(clock.wallMs()), [
    localStateStatement(SELECTED_EQUIPMENT, sampleEquipmentId(machine)),
  ]);
  await database.close();
  await remember(keyValue, 'signIn', account);
}
