import type {ReactElement, ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {darkTheme, lightTheme} from '../components/theme';
import {useAccountState} from './AccountContext';

const ThemeProvider = ({children}: {children: ReactNode}): ReactElement => {
  const choice = useAccountState(state => state.settings.theme);
  const system = useColorScheme();
  const dark = (choice === 'system' ? system : choice) === 'dark';
  return (
    <PaperProvider theme={dark ? darkTheme : lightTheme}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
};

export default ThemeProvider;
