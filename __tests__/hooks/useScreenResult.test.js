import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';

import ContactField from '../../src/components/forms/ContactField';
import FormScreen from '../../src/components/forms/FormScreen';
import { useForm } from '../../src/hooks/useForm';
import ContactFormScreen from '../../src/screens/contacts/ContactFormScreen';
import { fillField, pressButton } from '../support/formActions';
import { renderScreen } from '../support/renderScreen';

const Stack = createNativeStackNavigator();

function SaleForm() {
  const form = useForm({ initialValues: { contactId: null }, schema: {} });
  return (
    <FormScreen form={form} title="Sale">
      <ContactField kind="customer" />
    </FormScreen>
  );
}

function NestedSaleForm() {
  return (
    <Stack.Navigator>
      <Stack.Screen name="Nested" component={SaleForm} />
    </Stack.Navigator>
  );
}

function Navigator({ FirstScreen }) {
  return (
    <Stack.Navigator>
      <Stack.Screen name="First" component={FirstScreen} />
      <Stack.Screen name="ContactForm" component={ContactFormScreen} />
    </Stack.Navigator>
  );
}

test.each([
  ['the same navigator', SaleForm],
  ['a nested navigator', NestedSaleForm],
])('a new contact is returned to a field in %s', async (_, FirstScreen) => {
  renderScreen(<Navigator FirstScreen={FirstScreen} />);
  await pressButton('Customer');
  await fillField('Name, person or phone', 'Lakeview');

  await pressButton('New customer');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Customer' }),
  ).toHaveAccessibilityValue({ text: 'Lakeview' });
});
