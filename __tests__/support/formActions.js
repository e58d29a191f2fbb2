import { fireEventAsync, screen } from '@testing-library/react-native';

// Formik validates asynchronously, so each action waits for the updates that it causes.

export function fillField(label, text) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export function pressButton(name, role = 'button') {
  return fireEventAsync.press(screen.getByRole(role, { name }));
}

export function pressReturnKey(label) {
  return fireEventAsync(screen.getByLabelText(label), 'submitEditing');
}
