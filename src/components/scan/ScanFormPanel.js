import { useFormButtons } from '../../hooks/useFormButtons';
import { useLeaveForm, useLeaveGuard } from '../../hooks/useLeaveForm';
import FormBody from '../forms/FormBody';
import FormNotice from '../forms/FormNotice';
import ScanPanel from './ScanPanel';

/** A ScanPanel for `form`. `buttons` is described in useFormButtons. */
export default function ScanFormPanel({ form, buttons, onClose, children }) {
  const footerButtons = useFormButtons(form, buttons);
  const leaveForm = useLeaveForm(form);
  useLeaveGuard(form);

  return (
    <ScanPanel
      buttons={footerButtons}
      footerContent={<FormNotice form={form} />}
      onCancel={form.isLocked ? undefined : () => leaveForm(onClose)}
      scrollRef={form.registry.scrollRef}
    >
      <FormBody form={form} buttons={footerButtons}>
        {children}
      </FormBody>
    </ScanPanel>
  );
}
