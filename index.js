import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {createDevicePlatform} from './src/api/platform';
import {App} from './src/screens/App';

const platform = createDevicePlatform();

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
