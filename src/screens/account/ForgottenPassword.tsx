import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';

const ForgottenPassword = (): ReactElement => {
  const [asked, setAsked] = useState(false);
  return asked ? (
    <Banner message="Ask whoever runs your server to reset it. Your records are kept, and signed-in phones go on weighing." />
  ) : (
    <ActionButton
      kind="link"
      label="Forgot your password?"
      onPress={() => setAsked(true)}
    />
  );
};

export default ForgottenPassword;
