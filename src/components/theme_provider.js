import {observer} from 'mobx-react';
import {useEffect, useMemo} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {COLORS} from '../theme/colors';
import {PALETTES} from '../theme/palettes';
import {ThemeContext, useStores} from './context';

export const ThemeProvider = observer(function ThemeProvider({children}) {
  const {platform, settings} = useStores();
  const {theme: choice, palette} = settings.values;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const override = choice === 'system' ? null : choice;
  const scheme = override ?? systemScheme;
  const theme = useMemo(
    () => ({scheme, colors: COLORS[scheme], syntax: PALETTES[palette][scheme]}),
    [scheme, palette],
  );

  useEffect(() => {
    platform.setColorScheme(override);
  }, [platform, override]);

  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
});
