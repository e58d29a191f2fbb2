import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useContactSearch } from '../../hooks/useContactSearch';
import { useFormat } from '../../hooks/useFormat';
import { selectActiveContacts } from '../../store/selectors/contacts';
import { toDecimal } from '../../utils/decimal';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Avatar from '../Avatar';
import ListRow from '../ListRow';
import PickerList from './PickerList';

const ContactOption = memo(({ contact, isSelected, isMasked, onPress }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const balance = toDecimal(contact.balance);
  return (
    <ListRow
      leading={<Avatar name={contact.name} />}
      title={contact.name}
      subtitle={joinDetails([contact.person, contact.phone])}
      isSelected={isSelected}
      onPress={() => onPress(contact)}
      trailing={
        !isMasked &&
        !balance.isZero() && (
          <>
            <AppText variant="bodyBold">{formatMoney(balance.abs())}</AppText>
            <AppText variant="secondary" tone="secondary">
              {t(`forms.${contact.kind}.${balance.gt(0) ? 'debt' : 'credit'}`)}
            </AppText>
          </>
        )
      }
    />
  );
});

/** With `areBalancesMasked`, only the contact whose id is `value` shows its balance. */
export default function ContactPickerList({
  kind,
  value,
  areBalancesMasked,
  onSelect,
  onAdd,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const contacts = useSelector(state => selectActiveContacts(state, kind));
  const matches = useContactSearch(contacts, query);
  return (
    <PickerList
      query={query}
      onQueryChange={setQuery}
      searchPlaceholder={t('forms.contactSearch')}
      addButton={{
        label: t(`forms.${kind}.add`),
        onPress: () => onAdd(query.trim()),
      }}
      emptyMessage={t(`forms.${kind}.empty`)}
      data={matches}
      keyExtractor={contact => contact.id}
      onSelect={onSelect}
      renderItem={({ item }) => (
        <ContactOption
          contact={item}
          isSelected={item.id === value}
          isMasked={areBalancesMasked && item.id !== value}
          onPress={onSelect}
        />
      )}
    />
  );
}
