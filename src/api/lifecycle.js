import {AppState} from 'react-native';
import {subscribeToModule} from './native_events';

export function createLifecycle(windowModule) {
  return {
    onChange(listener) {
      const subscription = AppState.addEventListener('change', listener);
      // On Mac, AppState stays `active` while another app is in front.
      const unsubscribe = subscribeToModule(
        windowModule,
        'macActivationChanged',
        ({isActive}) => listener(isActive ? 'active' : 'inactive'),
      );
      return () => {
        subscription.remove();
        unsubscribe();
      };
    },
  };
}
