import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {StoresContext} from '../components/context';
import {ThemeProvider} from '../components/theme_provider';
import {createStores, startStores} from '../stores/create_stores';
import {RootStack} from './RootStack';

/** `platform` is described in docs/platform.md. */
export function App({platform}) {
  const [stores] = useState(() => createStores(platform));
  const [isStarted, setStarted] = useState(false);

  useEffect(() => {
    startStores(stores).then(() => setStarted(true));
  }, [stores]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StoresContext value={stores}>
          {isStarted && (
            <ThemeProvider>
              <RootStack />
            </ThemeProvider>
          )}
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
