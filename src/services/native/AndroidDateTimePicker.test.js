import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

const VALUE = new Date(2027, 0, 16, 11, 0);

function renderPicker(props) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const createPicker = () => (
    <AndroidDateTimePicker
      visible
      value={new Date(VALUE)}
      {...callbacks}
      {...props}
    />
  );
  const { rerender } = render(createPicker());
  return { ...callbacks, rerender: () => rerender(createPicker()) };
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function confirmDialog(date) {
  return act(async () => getDialogOptions().onValueChange({}, date));
}

beforeEach(() => jest.clearAllMocks());

test('lets a birth date before 1970 be chosen', () => {
  renderPicker({ mode: 'date', maximumDate: VALUE });

  expect(getDialogOptions().minimumDate.getFullYear()).toBe(1900);
});

test('opens the time dialog on the chosen day', async () => {
  renderPicker({ mode: 'datetime' });

  await confirmDialog(new Date(2027, 0, 20, 11, 0));

  expect(getDialogOptions()).toMatchObject({
    mode: 'time',
    value: new Date(2027, 0, 20, 11, 0),
  });
});

test('confirms once, with the result of the time dialog', async () => {
  const { onConfirm } = renderPicker({ mode: 'datetime' });
  await confirmDialog(new Date(2027, 0, 20, 11, 0));

  await confirmDialog(new Date(2027, 0, 20, 18, 30));

  expect(onConfirm.mock.calls).toEqual([[new Date(2027, 0, 20, 18, 30)]]);
});

test('raises a time below the minimum to the minimum', async () => {
  const { onConfirm } = renderPicker({ mode: 'time', minimumDate: VALUE });

  await confirmDialog(new Date(2027, 0, 16, 8, 0));

  expect(onConfirm).toHaveBeenCalledWith(VALUE);
});

test('cancels when the date dialog is dismissed', async () => {
  const { onCancel } = renderPicker({ mode: 'datetime' });

  await act(async () => getDialogOptions().onDismiss());

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog when its parent renders again', () => {
  const { rerender } = renderPicker({ mode: 'date' });

  rerender();

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
