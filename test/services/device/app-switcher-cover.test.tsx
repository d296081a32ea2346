import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { AppSwitcherCover } from '@/components/app-switcher-cover';

import { testOnAndroid, testOnIos } from './platform';

function changeAppState(state) {
  AppState.currentState = state;
  const [, listener] = AppState.addEventListener.mock.lastCall;
  act(() => listener(state));
}

beforeEach(() => {
  AppState.currentState = 'active';
});

testOnIos('the window is covered when the app switcher opens', () => {
  render(<AppSwitcherCover />);

  changeAppState('inactive');

  expect(screen.getByTestId('app-switcher-cover')).toBeOnTheScreen();
});

testOnIos('the cover is removed when the app is active again', () => {
  render(<AppSwitcherCover />);
  changeAppState('background');

  changeAppState('active');

  expect(screen.queryByTestId('app-switcher-cover')).toBeNull();
});

testOnAndroid('no cover is shown, since the overlay exists only on iOS', () => {
  render(<AppSwitcherCover />);

  changeAppState('background');

  expect(screen.queryByTestId('app-switcher-cover')).toBeNull();
});
