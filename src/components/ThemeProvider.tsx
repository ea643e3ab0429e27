import type {ReactElement, ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {useAccountState} from '../contexts';
import {darkTheme, lightTheme} from './theme';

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
