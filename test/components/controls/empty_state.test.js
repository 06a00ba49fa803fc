import {act, render, screen} from '@testing-library/react-native';
import {ThemeContext} from '../../../src/components/context';
import {EmptyState} from '../../../src/components/controls/empty_state';
import {COLORS} from '../../../src/theme/colors';

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <ThemeContext value={{colors: COLORS.light}}>
      <EmptyState isLoading message="Opening…" />
    </ThemeContext>,
  );
});

test('shows nothing at the start of a load', () => {
  expect(screen.queryByText('Opening…')).toBeNull();
});

test('shows its message once a load is slow', () => {
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByText('Opening…')).toBeOnTheScreen();
});
