import { ApiError } from '@shiftlark/api';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { object, string } from 'yup';
import { useSchemaForm } from '@/hooks/common';
import { navigationRef } from '@/services/common';
import { renderSignedIn } from '../../../../test/support/render-app';
import { TextField } from './fields/TextField';
import { FormScreen } from './FormScreen';

jest.useFakeTimers();

const schema = object({ note: string().trim().required('Add a note') });

function NoteForm({ onSubmit }) {
  const form = useSchemaForm(schema, { note: '' });
  return (
    <FormScreen
      title="New note"
      form={form}
      submitLabel="Save"
      onSubmit={onSubmit}
    >
      <TextField control={form.control} name="note" label="Note" />
    </FormScreen>
  );
}

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const getRouteName = () => navigationRef.getCurrentRoute().name;

async function renderForm(onSubmit, text) {
  renderSignedIn(<NoteForm onSubmit={onSubmit} />);
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Note'), text),
  );
}

test('shows a validation error and does not submit', async () => {
  const onSubmit = jest.fn();
  await renderForm(onSubmit, '  ');
  await pressButton('Save');
  expect(screen.getByText('Add a note')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('submits the cast values once after a double tap, then closes', async () => {
  const onSubmit = jest.fn(async () => undefined);
  await renderForm(onSubmit, ' Late bus ');
  const button = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(onSubmit.mock.calls).toEqual([[{ note: 'Late bus' }]]);
  expect(getRouteName()).toBe('Previous');
});

test('shows an offline notice, and keeps the input when the connection returns', async () => {
  await renderForm(jest.fn(), 'Late bus');
  act(() => onlineManager.setOnline(false));
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();

  act(() => onlineManager.setOnline(true));
  expect(screen.queryByText(/You’re offline/)).toBeNull();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Late bus');
});

test('keeps the input after a failure, and asks before discarding it', async () => {
  await renderForm(
    () => Promise.reject(new ApiError('network_unreachable', 'Network Error')),
    'Late bus',
  );
  await pressButton('Save');
  expect(screen.getByText(/Can’t reach Shiftlark/)).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Late bus');

  await pressButton('Back');
  await pressButton('Discard');
  expect(getRouteName()).toBe('Previous');
});
