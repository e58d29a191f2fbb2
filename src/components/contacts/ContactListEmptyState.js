import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../hooks/usePermissions';
import EmptyState from '../EmptyState';
import NoResults from '../NoResults';

/** Explains why the list of `kind` has no rows. */
export default function ContactListEmptyState({
  kind,
  hasContacts,
  query,
  scope,
  onClearQuery,
  onClearScope,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManageCompany } = usePermissions();

  if (!hasContacts) {
    return (
      <EmptyState
        icon="account-plus-outline"
        title={t(`contacts.${kind}.emptyTitle`)}
        message={t(`contacts.${kind}.emptyMessage`)}
        action={{
          icon: 'plus',
          label: t(`contacts.${kind}.addFirst`),
          onPress: () => navigation.navigate('ContactForm', { kind }),
        }}
        link={
          canManageCompany && {
            label: t('common.importSpreadsheet'),
            onPress: () => navigation.navigate('Import', { type: `${kind}s` }),
          }
        }
      />
    );
  }
  if (query.trim()) {
    return <NoResults query={query} onClear={onClearQuery} />;
  }
  if (scope !== 'active') {
    return <NoResults onClear={onClearScope} />;
  }
  return (
    <EmptyState
      icon="archive-outline"
      title={t('contacts.allArchived.title')}
      message={t('contacts.allArchived.message')}
    />
  );
}
