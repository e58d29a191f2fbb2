import { StyleSheet } from 'react-native';

import { useScopedCostMask } from '../../hooks/useCostMask';
import { useFormButtons } from '../../hooks/useFormButtons';
import { useLeaveGuard } from '../../hooks/useLeaveForm';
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
  const footerButtons = useFormButtons(form, buttons);
  const { toggleAction } = useScopedCostMask();
  useLeaveGuard(form);

  return (
    <Screen
      {...screenProps}
      headerActions={[toggleAction]}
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
