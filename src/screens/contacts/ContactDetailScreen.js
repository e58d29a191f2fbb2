import ContactDetail from '../../components/contacts/ContactDetail';

export default function ContactDetailScreen({ route }) {
  return <ContactDetail contactId={route.params.contactId} />;
}
