import {createRoot} from 'react-dom/client';
import {App} from '../src/screens/App';
import {createPlatform} from './platform';

createPlatform().then(platform => {
  createRoot(document.getElementById('root')).render(
    <App platform={platform} />,
  );
});
