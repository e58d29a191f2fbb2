import ContactDetailScreen from '../../screens/contacts/ContactDetailScreen';
import ContactFormScreen from '../../screens/contacts/ContactFormScreen';
import ContactsScreen from '../../screens/contacts/ContactsScreen';
import StatementScreen from '../../screens/contacts/StatementScreen';

const permissions = ['canManageSales', 'canManagePurchases'];

export const contactsRoutes = [
  { name: 'Contacts', component: ContactsScreen, permissions },
  { name: 'ContactDetail', component: ContactDetailScreen, permissions },
  { name: 'ContactForm', component: ContactFormScreen, permissions },
  { name: 'Statement', component: StatementScreen, permissions },
];
