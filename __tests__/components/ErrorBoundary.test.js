import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import ErrorBoundary from '../../src/components/ErrorBoundary';

test('a crashed screen names the cause, and can be opened again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  const Fragile = () => {
    if (broken) {
      throw new Error('No such tank');
    }
    return <Text>Working</Text>;
  };
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  expect(screen.getByText(/No such tank/)).toBeOnTheScreen();
  broken = false;
  fireEvent.press(screen.getByText('Back to the app'));
  expect(screen.getByText('Working')).toBeOnTheScreen();
});
