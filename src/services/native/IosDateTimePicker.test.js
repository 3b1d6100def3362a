import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../testing';
import { IosDateTimePicker } from './IosDateTimePicker';

const VALUE = new Date(2027, 0, 16, 11, 0);

async function renderPicker() {
  const onConfirm = jest.fn();
  const { user } = await renderComponent(
    <IosDateTimePicker
      visible
      mode="datetime"
      value={VALUE}
      title="Starts"
      confirmLabel="Done"
      cancelLabel="Cancel"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  return {
    onConfirm,
    doneButton: await screen.findByRole('button', { name: 'Done' }),
    user,
  };
}

test('confirms the date on the wheels', async () => {
  const { onConfirm, doneButton, user } = await renderPicker();
  const changedDate = new Date(2027, 0, 20, 18, 30);
  fireEvent(
    screen.UNSAFE_getByType(NativeDateTimePicker),
    'valueChange',
    {},
    changedDate,
  );

  await user.press(doneButton);

  expect(onConfirm).toHaveBeenCalledWith(changedDate);
});

test('confirms the initial value when the wheels were not turned', async () => {
  const { onConfirm, doneButton, user } = await renderPicker();

  await user.press(doneButton);

  expect(onConfirm).toHaveBeenCalledWith(VALUE);
});
