import type {ReactElement, ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import {useAccountState} from '../contexts';
import {DARK, LIGHT, LookContext, type Colors} from './theme';

const themeFrom = (base: MD3Theme, colors: Colors) => ({
  ...base,
  colors: {
    ...base.colors,
    ...colors,
    onSurface: colors.text,
    surfaceVariant: colors.trough,
    outlineVariant: colors.divider,
  },
});

const LIGHT_THEME = themeFrom(MD3LightTheme, LIGHT);
const DARK_THEME = themeFrom(MD3DarkTheme, DARK);

const ThemeProvider = ({children}: {children: ReactNode}): ReactElement => {
  const choice = useAccountState(state => state.settings.theme);
  const system = useColorScheme();
  const dark = (choice === 'system' ? system : choice) === 'dark';
  const theme = dark ? DARK_THEME : LIGHT_THEME;
  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <LookContext value={theme}>{children}</LookContext>
    </PaperProvider>
  );
};

export default ThemeProvider;
