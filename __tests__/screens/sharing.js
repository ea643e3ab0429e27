import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {textOf} from '../support/textOf';

/** Turns sharing on, and gives the code as the screen shows it. */
export async function shareFrom(app) {
  await app.openTab('Settings');
  await app.press('Share live weights');
  return textOf(app.screen.getByTestId('share-code'));
}

export async function addDevice(app, code, name = '') {
  await app.openTab('Display');
  await app.press('Add device');
  await app.type('Share code', code);
  await app.type('Name', name);
  await app.press('Save');
}

export const swipe = (app, code, translationX) =>
  app.act(() =>
    fireGestureHandler(
      getByGestureTestId(`favourite-${code.replace(' ', '')}`),
      [{translationX: 0}, {translationX}, {translationX, state: State.END}],
    ),
  );
