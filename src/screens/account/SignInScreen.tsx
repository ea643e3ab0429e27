import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Box from '../../components/Box';
import Failures from '../../components/Failures';
import Icon from '../../components/Icon';
import Page from '../../components/Page';
import {useAccountState} from '../../contexts';
import SignInForm from './SignInForm';

const SignInScreen = (): ReactElement => {
  const deletionNote = useAccountState(state => state.deletionNote);
  return (
    <Page contentStyle={styles.page}>
      <Box centered gap={6}>
        <Box disc={72} color="primary">
          <Icon name="tractor-variant" size={44} />
        </Box>
        <AppText variant="figure" role="heading" centered>
          Planter Tracker
        </AppText>
        <AppText color="secondaryText" centered>
          Know what went on every field.
        </AppText>
      </Box>
      {deletionNote && <Banner message={deletionNote} />}
      <Failures>{refusal => <SignInForm refusal={refusal} />}</Failures>
    </Page>
  );
};

const styles = StyleSheet.create({
  page: {justifyContent: 'center', paddingHorizontal: 24},
});

export default SignInScreen;
