import { Keyboard } from 'react-native';

/** For the last input of a line. The form's default return key could confirm the order. */
export const DONE_KEY_PROPS = {
  returnKeyType: 'done',
  onSubmitEditing: () => Keyboard.dismiss(),
};

/** Returns the menu actions that a plain line and a row of cut sizes share. */
export function buildLineActions(line, editor, t) {
  return [
    !line.hasExtras && {
      icon: 'note-plus-outline',
      label: t('orderForm.addExtras'),
      description: t('orderForm.addExtrasHint'),
      onPress: () => editor.updateLine(line, { hasExtras: true }),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.remove'),
      isDestructive: true,
      onPress: () => editor.removeLine(line),
    },
  ];
}

/** Returns a field's visible `label`, and an accessibility label that also names its line. */
export function getLineLabelProps(label, index, t) {
  return {
    label,
    'aria-label': t('orderForm.lineField', { label, number: index + 1 }),
  };
}
