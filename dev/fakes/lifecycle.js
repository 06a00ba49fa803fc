import {createEmitter} from '../emitter.mjs';

export function createLifecycle() {
  const stateEmitter = createEmitter();
  let state = 'active';

  function setState(nextState) {
    if (nextState !== state) {
      state = nextState;
      stateEmitter.emit(state);
    }
  }

  window.addEventListener('focus', () => setState('active'));
  window.addEventListener('blur', () => setState('inactive'));
  window.addEventListener('pagehide', () => setState('background'));
  document.addEventListener('visibilitychange', () =>
    setState(document.hidden ? 'background' : 'active'),
  );
  return {onChange: stateEmitter.subscribe};
}
