import type {ReactElement} from 'react';
import {Linking} from 'react-native';
import ActionButton from '../../components/ActionButton';
import {useAccount} from '../../contexts';

const PrivacyLink = (): ReactElement | null => {
  const {privacyPolicyUrl} = useAccount();
  return privacyPolicyUrl ? (
    <ActionButton
      kind="link"
      label="Privacy policy"
      onPress={() => Linking.openURL(privacyPolicyUrl)}
    />
  ) : null;
};

export default PrivacyLink;
