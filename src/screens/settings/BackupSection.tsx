import {format} from 'date-fns/format';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import type {IconName} from '../../components/glyphs';
import ListCard from '../../components/ListCard';
import {
  useAccountState,
  useFarm,
  useFocusedStore,
  useStored,
} from '../../contexts';
import type {TableName} from '../../core/records/types';
import {formatCount, formatDate, formatNumber} from '../../core/units';
import {refusedRecords} from '../../database/outgoing';
import type {BackupState} from '../../tasks/backup/Backup';
import SignInAgain from '../account/SignInAgain';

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

function headline(backup: BackupState): [title: string, icon: IconName] {
  const {waiting, waitingSamples, restoring, lastSuccessAt} = backup;
  if (restoring) {
    return ['Restoring your records', 'backup-restore'];
  }
  if (waiting > 0) {
    const amount =
      waiting > waitingSamples
        ? formatCount(waiting, 'record')
        : formatCount(waitingSamples, 'weight sample');
    return [`${amount} waiting`, 'cloud-upload'];
  }
  return lastSuccessAt === null
    ? ['Looking for your records', 'cloud-sync']
    : ['Everything is backed up', 'cloud-check'];
}

function detailOf({restoring, lastSuccessAt, waiting}: BackupState): string {
  if (restoring) {
    return `${formatNumber(restoring.received)} of ${formatNumber(restoring.total)}`;
  }
  if (lastSuccessAt !== null) {
    return `Last backup ${formatDate(lastSuccessAt)}, ${format(lastSuccessAt, 'HH:mm')}`;
  }
  return waiting
    ? 'No backup yet'
    : 'Those from your other phones appear once the server answers.';
}

const BackupSection = (): ReactElement => {
  const {backup} = useFarm();
  const state = useFocusedStore(backup.store, whole => whole);
  const expired = useAccountState(account => account.expired);
  const [signingIn, setSigningIn] = useState(false);
  const {data: refused = []} = useStored('refused', ['syncMeta'], database =>
    refusedRecords(database, MAX_REFUSALS_SHOWN),
  );
  const {online, problem, restoring} = state;
  const [title, icon] = headline(state);

  return (
    <ListCard
      testID="backup-status"
      icon={icon}
      title={title}
      detail={detailOf(state)}>
      {restoring && (
        <>
          <View style={styles.progress}>
            <ProgressBar
              progress={restoring.received / restoring.total}
              style={styles.progress}
            />
          </View>
          <AppText variant="caption">
            Fields and sessions come first, so you can carry on working.
          </AppText>
        </>
      )}
      {expired ? (
        <Banner
          tone="warning"
          title="Your sign-in has expired"
          message="Your records are safe on this phone. Backup and sharing resume when you sign in again."
        />
      ) : online ? (
        problem !== null && (
          <Banner
            tone="warning"
            title="The last backup failed"
            message={`${problem} Nothing is lost, and it tries again by itself.`}
          />
        )
      ) : (
        <Banner
          icon="cloud-off-outline"
          message="You are offline. Records are saved on this phone, and back up by themselves when the signal returns."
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
      {expired ? (
        <ActionButton
          label="Sign in again"
          onPress={() => setSigningIn(true)}
        />
      ) : (
        <ActionButton
          kind="outline"
          label="Back up now"
          onPress={() => backup.backUpNow()}
        />
      )}
      {signingIn && (
        <SignInAgain
          onClose={() => setSigningIn(false)}
          onSignedIn={() => backup.resume()}
        />
      )}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  progress: {height: 8, borderRadius: 4},
});

export default BackupSection;
