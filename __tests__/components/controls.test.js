import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import ActionButton from '../../src/components/ActionButton';
import DialogHost from '../../src/components/DialogHost';
import Page from '../../src/components/Page';
import Picker from '../../src/components/Picker';
import StepPage from '../../src/components/StepPage';

const show = element =>
  render(
    <PaperProvider>
      <DialogHost>{element}</DialogHost>
    </PaperProvider>,
  );
const press = (name, event) =>
  act(async () => fireEvent.press(screen.getByLabelText(name), event));

test('a tap that bounces does not press the control that has come under the finger', async () => {
  const pressed = [];
  show(
    ['Left', 'Right'].map(name => (
      <ActionButton
        key={name}
        label={name}
        onPress={() => pressed.push(name)}
      />
    )),
  );
  const tap = (name, timestamp, pageY) =>
    press(name, {nativeEvent: {timestamp, pageX: 100, pageY}});

  await tap('Left', 1000, 500);
  await tap('Right', 1200, 510);
  expect(pressed).toEqual(['Left']);
  await tap('Right', 1600, 510);
  await tap('Left', 1700, 560);
  expect(pressed).toEqual(['Left', 'Right', 'Left']);
});

test("a picker stays open to show its choice's failure", async () => {
  show(
    <Page>
      <Picker
        label="Equipment"
        prompt="Choose"
        options={[{value: 'drill', label: 'Drill'}]}
        onChange={() => Promise.reject(new Error('The disk is full'))}
      />
    </Page>,
  );
  await press('Equipment: Choose');
  await act(async () => fireEvent.press(screen.getByText('Drill')));
  expect(screen.getByText('The disk is full')).toBeOnTheScreen();
});

test('a step with a list gives it the room that the keyboard leaves', () => {
  const keyboard = change =>
    act(() => DeviceEventEmitter.emit(`keyboardDid${change}`, {}));
  show(<StepPage scroll={false} question="Which field?" onBack={() => {}} />);
  keyboard('Show');
  expect(screen.queryByText(/Which field|Back/)).toBeNull();
  keyboard('Hide');
  expect(screen.getAllByText(/Which field|Back/)).toHaveLength(2);
});
