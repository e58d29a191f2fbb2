import FormScreen from '../../src/components/forms/FormScreen';
import { useForm } from '../../src/hooks/useForm';
import { pressButton } from './formActions';
import { renderScreen } from './renderScreen';

function TestForm({ children, ...formOptions }) {
  const form = useForm(formOptions);
  return (
    <FormScreen form={form} title="Form">
      {children}
    </FormScreen>
  );
}

/** Renders `fields` in a form. submitForm() presses Save and resolves to the submitted values. */
export function renderFields(
  fields,
  { initialValues, schema = {}, ...screenOptions },
) {
  const onSubmit = jest.fn();
  const context = renderScreen(
    <TestForm initialValues={initialValues} schema={schema} onSubmit={onSubmit}>
      {fields}
    </TestForm>,
    screenOptions,
  );

  async function submitForm() {
    await pressButton('Save');
    return onSubmit.mock.lastCall?.[0];
  }

  return { ...context, onSubmit, submitForm };
}
