import {format} from 'date-fns/format';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import ActionButton from '../../components/ActionButton';
import Banner, {type BannerProps} from '../../components/Banner';
import type {IconName} from '../../components/glyphs';
import ListCard from '../../components/ListCard';
import {
  useAccount,
  useAccountState,
  useFarm,
  useFocusedStore,
  useStored,
} from '../../contexts';
import type {TableName} from '../../core/records/types';
import {formatCount, formatDate, formatNumber} from '../../core/units';
import {refusedRecords} from '../../database/outgoing';
import type {BackupState} from '../../tasks/backup/Backup';
import ForgottenPassword from '../account/ForgottenPassword';
import PasswordDialog from '../account/PasswordDialog';

const MAX_REFUSALS_SHOWN = 3;
const NOUNS: Record<TableName, string> = {
  settings: 'the settings',
  scales: 'a scale',
  equipment: 'a machine',
  fields: 'a field',
  products: 'a product',
  lots: 'a lot',
  loadEvents: 'a fill',
  tankAssignments: "a tank's weights",
  sessions: 'a session',
  harvestRecords: 'a harvest record',
  favourites: 'a favourite device',
  logPages: "part of a machine's log",
  samples: 'a weight sample',
};

function statusOf(
  backup: BackupState,
): [icon: IconName, title: string, detail: string] {
  const {waiting, waitingSamples, restoring, lastSuccessAt: at} = backup;
  if (restoring) {
    const part = `${formatNumber(restoring.received)} of ${formatNumber(restoring.total)}`;
    const detail = `${part}. Fields and sessions come first, so you can carry on working.`;
    return ['backup-restore', 'Restoring your records', detail];
  }
  const last = at && `Last backup ${formatDate(at)}, ${format(at, 'HH:mm')}`;
  if (waiting > 0) {
    const noun = waiting > waitingSamples ? 'record' : 'weight sample';
    const title = `${formatCount(waiting, noun)} waiting`;
    return ['cloud-upload', title, last || 'No backup yet'];
  }
  const hint = 'Those from your other phones appear once the server answers.';
  return last
    ? ['cloud-check', 'Everything is backed up', last]
    : ['cloud-sync', 'Looking for your records', hint];
}

const EXPIRED: BannerProps = {
  tone: 'warning',
  title: 'Your sign-in has expired',
  message:
    'Your records are safe on this phone. Backup and sharing resume when you sign in again.',
};
const OFFLINE: BannerProps = {
  icon: 'cloud-off-outline',
  message:
    'You are offline. Records are saved on this phone, and back up by themselves when the signal returns.',
};

const BackupSection = (): ReactElement => {
  const account = useAccount();
  const {backup} = useFarm();
  const state = useFocusedStore(backup.store, whole => whole);
  const {expired, email} = useAccountState(whole => whole);
  const [signingIn, setSigningIn] = useState(false);
  const {data: refused = []} = useStored('refused', ['syncMeta'], database =>
    refusedRecords(database, MAX_REFUSALS_SHOWN),
  );
  const {online, problem, restoring} = state;
  const [icon, title, detail] = statusOf(state);
  const signIn = async ({password}: {password: string}): Promise<void> => {
    await account.signInAgain(password);
    setSigningIn(false);
    backup.resume();
  };

  return (
    <ListCard testID="backup-status" icon={icon} title={title} detail={detail}>
      {restoring && (
        <View style={styles.progress}>
          <ProgressBar
            progress={restoring.received / restoring.total}
            style={styles.progress}
          />
        </View>
      )}
      {(expired || !online) && <Banner {...(expired ? EXPIRED : OFFLINE)} />}
      {!expired && online && problem !== null && (
        <Banner
          tone="warning"
          title="The last backup failed"
          message={`${problem} Nothing is lost, and it tries again by itself.`}
        />
      )}
      {refused.map(({table, id, name, message}) => (
        <Banner
          key={table + id}
          tone="error"
          title={`The server refused ${NOUNS[table]}${name ? `, ${name}` : ''}`}
          message={`It is still on this phone. Edit it to send it again. The reason given: ${message}.`}
        />
      ))}
      <ActionButton
        kind={expired ? 'primary' : 'outline'}
        label={expired ? 'Sign in again' : 'Back up now'}
        onPress={() => (expired ? setSigningIn(true) : backup.backUpNow())}
      />
      {signingIn && (
        <PasswordDialog
          title="Sign in again"
          message={email}
          confirmLabel="Sign in"
          onConfirm={signIn}
          onCancel={() => setSigningIn(false)}>
          <ForgottenPassword />
        </PasswordDialog>
      )}
    </ListCard>
  );
};

const styles = StyleSheet.create({progress: {height: 8, borderRadius: 4}});

export default BackupSection;
