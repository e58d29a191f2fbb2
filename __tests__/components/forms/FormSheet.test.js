import { screen } from '@testing-library/react-native';

import FormSheet from '../../../src/components/forms/FormSheet';
import NoteField from '../../../src/components/forms/NoteField';
import { useForm } from '../../../src/hooks/useForm';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';

function NoteSheet({ onClose }) {
  const form = useForm({ initialValues: { note: '' }, schema: {} });
  return (
    <FormSheet form={form} title="Reason" onClose={onClose}>
      <NoteField />
    </FormSheet>
  );
}

test('closes at once without changes', async () => {
  const onClose = jest.fn();
  renderScreen(<NoteSheet onClose={onClose} />);

  await pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('asks before it discards typed text', async () => {
  const onClose = jest.fn();
  renderScreen(<NoteSheet onClose={onClose} />);
  await fillField('Note', 'Cracked');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
