import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import {useConfirm} from '../../components/ConfirmDialog';
import SwitchRow from '../../components/SwitchRow';
import {useFarm} from '../../contexts';
import {spacedShareCode} from '../../core/sync/live';

const SharingSection = (): ReactElement => {
  const {sharing} = useFarm();
  const {shareCode, revoking} = useStore(sharing.store);
  const confirm = useConfirm();
  const on = shareCode !== null;
  const askToStop = (): void =>
    confirm({
      danger: true,
      title: 'Stop sharing?',
      message:
        'This code will never work again, for any phone on this account. Sharing again makes a new one.',
      confirmLabel: 'Stop sharing',
      onConfirm: () => sharing.turnOff(),
    });

  return (
    <Card>
      <SwitchRow
        label="Share live weights"
        icon={on ? 'broadcast' : 'broadcast-off'}
        on={on}
        onPress={() => (on ? askToStop() : sharing.turnOn())}
      />
      {on && (
        <AppText
          variant="hero"
          centered
          selectable
          testID="share-code"
          accessibilityLabel={`Share code ${[...shareCode].join(' ')}`}
          style={styles.code}>
          {spacedShareCode(shareCode)}
        </AppText>
      )}
      <AppText variant="caption">
        {on
          ? 'Anyone with this code can watch your tank weights and products in their Display tab. They see no records or positions, and can change nothing.'
          : 'Get a code that lets a tender driver watch your tank weights.'}
      </AppText>
      {revoking && (
        <Banner
          tone="warning"
          message="This phone has stopped sharing. The old code is cancelled as soon as the server can be reached."
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({code: {fontSize: 32, letterSpacing: 3}});

export default SharingSection;
