import ContactFormScreen from '../../screens/contacts/ContactFormScreen';

export const contactsRoutes = [
  {
    name: 'ContactForm',
    component: ContactFormScreen,
    permissions: ['canManageSales', 'canManagePurchases'],
  },
];
