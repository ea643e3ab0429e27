import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Failures from '../../components/Failures';
import Icon from '../../components/Icon';
import Page from '../../components/Page';
import {useColors} from '../../components/theme';
import {useAccountState} from '../../contexts';
import SignInForm from './SignInForm';

const SignInScreen = (): ReactElement => {
  const colors = useColors();
  const deletionNote = useAccountState(state => state.deletionNote);
  return (
    <Page contentStyle={styles.page}>
      <View style={styles.brand}>
        <View style={[styles.mark, {backgroundColor: colors.primary}]}>
          <Icon name="tractor-variant" size={44} color={colors.onPrimary} />
        </View>
        <AppText variant="figure" role="heading" centered>
          Planter Tracker
        </AppText>
        <AppText color="secondaryText" centered>
          Know what went on every field.
        </AppText>
      </View>
      {deletionNote && <Banner message={deletionNote} />}
      <Failures>{refusal => <SignInForm refusal={refusal} />}</Failures>
    </Page>
  );
};

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
  },
  brand: {alignItems: 'center', gap: 4, marginBottom: 8},
  mark: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 4,
  },
});

export default SignInScreen;
