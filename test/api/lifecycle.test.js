import {createLifecycle} from '../../src/api/lifecycle';
import {
  createNativeModule,
  emitNativeEvent,
  removeNativeListeners,
} from './native_module';

afterEach(removeNativeListeners);

test.each([
  [true, 'active'],
  [false, 'inactive'],
])('reports the Mac activation %s as %s', (isActive, expected) => {
  const listener = jest.fn();
  createLifecycle(createNativeModule()).onChange(listener);
  emitNativeEvent('macActivationChanged', {isActive});
  expect(listener).toHaveBeenCalledWith(expected);
});
