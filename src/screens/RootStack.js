import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useIsWide, useStores, useTheme} from '../components/context';
import {EditorScreen} from './Editor';
import {LaunchScreen} from './Launch';
import {PrintScreen} from './Print';
import {SettingsScreen} from './Settings';

const Stack = createNativeStackNavigator();
const MODAL_ROUTE_NAMES = ['settings', 'print'];

/** The stack follows the open panels. Fixed keys keep the editor mounted. */
function getNavigationState(modalName) {
  const names = modalName ? ['workspace', modalName] : ['workspace'];
  return {
    index: names.length - 1,
    routes: names.map(name => ({name, key: name})),
  };
}

const WorkspaceScreen = observer(function WorkspaceScreen() {
  return useStores().workspace.activeTab ? <EditorScreen /> : <LaunchScreen />;
});

export function RootStack() {
  const {panels} = useStores();
  const {colors, scheme} = useTheme();
  const navigationRef = useNavigationContainerRef();
  const isWide = useIsWide();
  const isMotionReduced = useReducedMotion();

  useEffect(
    () =>
      reaction(
        () => MODAL_ROUTE_NAMES.find(name => panels.isOpen(name)),
        name => navigationRef.resetRoot(getNavigationState(name)),
      ),
    [navigationRef, panels],
  );

  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {...DefaultTheme.colors, background: colors.toolbarBackground},
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={getNavigationState()}
      documentTitle={{enabled: false}}
      theme={theme}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="workspace" component={WorkspaceScreen} />
        <Stack.Group
          screenOptions={{
            presentation: 'transparentModal',
            animation: isWide || isMotionReduced ? 'fade' : 'default',
            gestureEnabled: false,
          }}>
          <Stack.Screen name="settings" component={SettingsScreen} />
          <Stack.Screen name="print" component={PrintScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
