import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import CardList from '../../components/CardList';
import ContactDetail from '../../components/contacts/ContactDetail';
import ContactListEmptyState from '../../components/contacts/ContactListEmptyState';
import ContactRow from '../../components/contacts/ContactRow';
import CostScope from '../../components/CostScope';
import FilterBar from '../../components/FilterBar';
import FilterChip from '../../components/FilterChip';
import FirstLoadGate from '../../components/FirstLoadGate';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SplitView from '../../components/SplitView';
import TabStrip from '../../components/TabStrip';
import { useContactSearch } from '../../hooks/useContactSearch';
import { useCostMask } from '../../hooks/useCostMask';
import { useListSelection } from '../../hooks/useListSelection';
import { useParamHandler } from '../../hooks/useParamHandler';
import { usePermissions } from '../../hooks/usePermissions';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import {
  selectContactById,
  selectContacts,
} from '../../store/selectors/contacts';
import {
  CONTACT_PREDICATES_BY_SCOPE,
  listContactKinds,
} from '../../utils/contacts';

export default function ContactsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { refresh } = useSyncStatus();
  const { toggleAction } = useCostMask();
  const kinds = listContactKinds(usePermissions());
  const [selectedKind, setSelectedKind] = useState(route.params?.kind);
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState('active');
  useParamHandler('kind', setSelectedKind);

  const kind = kinds.includes(selectedKind) ? selectedKind : kinds[0];
  const allContacts = useSelector(state => selectContacts(state, kind));
  const hasContacts = allContacts.length > 0;
  const contactsInScope = useMemo(
    () => allContacts.filter(CONTACT_PREDICATES_BY_SCOPE[scope]),
    [allContacts, scope],
  );
  const contacts = useContactSearch(contactsInScope, query);
  const filterKey = JSON.stringify([kind, query, scope]);
  const { detailId, highlightedId, openRecord } = useListSelection({
    records: contacts,
    filterKey,
    selectRecordById: selectContactById,
    routeName: 'ContactDetail',
    paramName: 'contactId',
  });

  // The detail pane has its own toggle.
  const hasCostToggle = kind === 'supplier' && hasContacts;

  const list = (
    <Screen
      title={
        kinds.length > 1
          ? t('common.routes.Contacts')
          : t(`contacts.${kind}.title`)
      }
      headerActions={[hasCostToggle && toggleAction]}
      headerContent={
        hasContacts && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('forms.contactSearch')}
          />
        )
      }
      primaryAction={
        hasContacts && {
          label: t(`forms.${kind}.add`),
          onPress: () => navigation.navigate('ContactForm', { kind }),
        }
      }
    >
      {kinds.length > 1 && (
        <TabStrip
          tabs={kinds.map(key => ({ key, label: t(`contacts.${key}.title`) }))}
          activeKey={kind}
          onChange={setSelectedKind}
        />
      )}
      <FirstLoadGate>
        {hasContacts && (
          <FilterBar>
            {Object.keys(CONTACT_PREDICATES_BY_SCOPE).map(value => (
              <FilterChip
                key={value}
                label={t(`contacts.scopes.${value}`)}
                isSelected={value === scope}
                onPress={() => setScope(value)}
              />
            ))}
          </FilterBar>
        )}
        {contacts.length > 0 ? (
          <CardList
            records={contacts}
            renderRow={contact => (
              <ContactRow
                contact={contact}
                isSelected={contact.id === highlightedId}
                onPress={openRecord}
              />
            )}
            onRefresh={refresh}
            scrollResetKey={filterKey}
            hasTopPadding={false}
          />
        ) : (
          <ContactListEmptyState
            kind={kind}
            hasContacts={hasContacts}
            query={query}
            scope={scope}
            onClearQuery={() => setQuery('')}
            onClearScope={() => setScope('active')}
          />
        )}
      </FirstLoadGate>
    </Screen>
  );

  return (
    <SplitView
      list={<CostScope kind={kind}>{list}</CostScope>}
      detail={detailId && <ContactDetail key={detailId} contactId={detailId} />}
      isListOnly={!hasContacts}
    />
  );
}
