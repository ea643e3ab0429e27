import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {BackHandler, DeviceEventEmitter, Modal} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import ActionButton from '../../src/components/ActionButton';
import Dialog from '../../src/components/Dialog';
import DialogHost from '../../src/components/DialogHost';
import TextField from '../../src/components/TextField';

jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const Screen = () => {
  const [depth, setDepth] = useState(0);
  const [amount, setAmount] = useState('');
  return (
    <>
      <ActionButton label="Load" onPress={() => setDepth(1)} />
      {depth > 0 && (
        <Dialog title="Fill" onClose={() => setDepth(0)}>
          <TextField label="Amount" value={amount} onChangeText={setAmount} />
          <ActionButton label="Clear" onPress={() => setAmount('')} />
          <ActionButton label="Record" onPress={() => setDepth(2)} />
          {depth > 1 && (
            <Dialog title="Overdrawn" onClose={() => setDepth(1)}>
              <ActionButton label="Record anyway" onPress={() => setDepth(0)} />
            </Dialog>
          )}
        </Dialog>
      )}
    </>
  );
};

const press = name => fireEvent.press(screen.getByRole('button', {name}));
const back = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
const inReach = () =>
  screen.getAllByRole('button').map(button => button.props.accessibilityLabel);

beforeEach(() => {
  render(
    <PaperProvider>
      <DialogHost>
        <Screen />
      </DialogHost>
    </PaperProvider>,
  );
  press('Load');
});

test('two dialogs that close together leave no native layer, and only the topmost is read out', () => {
  press('Record');
  expect(inReach()).toEqual(['Record anyway']);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  press('Record anyway');
  expect(inReach()).toEqual(['Load']);
});

test("Android's back button closes one dialog at a time, and then leaves the app", () => {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
  press('Record');
  back();
  expect(inReach()).toEqual(['Clear', 'Record']);
  back();
  expect(inReach()).toEqual(['Load']);
  expect(exit).not.toHaveBeenCalled();
  back();
  expect(exit).toHaveBeenCalled();
});

test('a box in a dialog follows the keys, and its owner can still clear it', () => {
  fireEvent.changeText(screen.getByLabelText('Amount'), '25');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('25');
  press('Clear');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});
