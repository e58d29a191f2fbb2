import { act, fireEvent, screen } from '@testing-library/react-native';

// Flushes the asynchronous updates that the event causes. It does not await the handler's own
// promise, which stays pending while a confirmation is open.
function fireAndFlush(element, eventName, ...eventData) {
  return act(async () => {
    fireEvent(element, eventName, ...eventData);
  });
}

export function fillField(label, text) {
  return fireAndFlush(screen.getByLabelText(label), 'changeText', text);
}

export function pressButton(name, role = 'button') {
  return fireAndFlush(screen.getByRole(role, { name }), 'press');
}

export function pressReturnKey(label) {
  return fireAndFlush(screen.getByLabelText(label), 'submitEditing');
}
