import { useScopedCostMask } from '../../hooks/useCostMask';
import { useFormButtons } from '../../hooks/useFormButtons';
import { useLeaveForm } from '../../hooks/useLeaveForm';
import BottomSheet from '../BottomSheet';
import FormBody from './FormBody';
import FormNotice from './FormNotice';

/**
 * A BottomSheet for `form`. Mount the component that owns the form only while the sheet is open,
 * so that each opening starts from the initial values.
 */
export default function FormSheet({ form, title, buttons, onClose, children }) {
  const footerButtons = useFormButtons(form, buttons);
  const leaveForm = useLeaveForm(form);
  const { toggleAction } = useScopedCostMask();
  return (
    <BottomSheet
      isVisible
      title={title}
      headerAction={toggleAction}
      footerButtons={footerButtons}
      onClose={() => leaveForm(onClose)}
    >
      <FormBody form={form} buttons={footerButtons}>
        {children}
      </FormBody>
      <FormNotice form={form} />
    </BottomSheet>
  );
}
