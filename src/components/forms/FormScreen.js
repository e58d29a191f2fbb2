import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useFormButtons } from '../../hooks/useFormButtons';
import { useLeaveForm } from '../../hooks/useLeaveForm';
import Screen from '../Screen';
import FormBody from './FormBody';
import FormNotice from './FormNotice';

/** A Screen for `form`. `buttons` is described in useFormButtons. */
export default function FormScreen({
  form,
  buttons,
  footerContent,
  isScrollable = true,
  children,
  ...screenProps
}) {
  const navigation = useNavigation();
  const footerButtons = useFormButtons(form, buttons);
  const leaveForm = useLeaveForm(form);

  // Covers the header's back button, Android's back button and the iOS swipe.
  usePreventRemove(form.isDirty || form.isSubmitting, ({ data }) =>
    leaveForm(() => navigation.dispatch(data.action)),
  );

  return (
    <Screen
      {...screenProps}
      isScrollable={isScrollable}
      scrollViewRef={form.registry.scrollRef}
      footerButtons={footerButtons}
      footerContent={
        <>
          <FormNotice form={form} />
          {footerContent}
        </>
      }
    >
      <FormBody
        form={form}
        buttons={footerButtons}
        style={!isScrollable && styles.fill}
      >
        {children}
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
