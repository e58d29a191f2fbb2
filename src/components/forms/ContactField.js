import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useBalanceMask } from '../../hooks/useCostMask';
import { useFormField } from '../../hooks/useFormField';
import { useScreenResult } from '../../hooks/useScreenResult';
import { selectContactById } from '../../store/selectors/contacts';
import BottomSheet from '../BottomSheet';
import ContactPickerList from './ContactPickerList';
import PickerButton from './PickerButton';

/** The id of a contact of `kind`, which can be added on the way. Other props go to PickerButton. */
export default function ContactField({
  name = 'contactId',
  kind,
  onValueChange,
  ...buttonProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const field = useFormField(name, onValueChange);
  const resultKey = useScreenResult(field.setValue);
  const [isOpen, setIsOpen] = useState(false);
  const contact = useSelector(state => selectContactById(state, field.value));
  const { areBalancesMasked, toggleAction } = useBalanceMask();
  const label = t(`forms.${kind}.label`);

  function selectContact({ id }) {
    setIsOpen(false);
    field.setValue(id);
  }

  function addContact(contactName) {
    setIsOpen(false);
    navigation.push('ContactForm', { kind, name: contactName, resultKey });
  }

  return (
    <>
      <PickerButton
        field={field}
        label={label}
        text={contact?.name}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <BottomSheet
        isVisible={isOpen}
        title={label}
        headerAction={toggleAction}
        isTall
        isPadded={false}
        isScrollable={false}
        onClose={() => setIsOpen(false)}
      >
        <ContactPickerList
          kind={kind}
          value={field.value}
          areBalancesMasked={areBalancesMasked}
          onSelect={selectContact}
          onAdd={addContact}
        />
      </BottomSheet>
    </>
  );
}
