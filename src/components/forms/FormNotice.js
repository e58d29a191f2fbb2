import { useTranslation } from 'react-i18next';

import Banner from '../Banner';

/** The locked state, or an error that belongs to no field on the screen. */
export default function FormNotice({ form }) {
  const { t } = useTranslation();
  if (form.isLocked) {
    return (
      <Banner tone="warning" icon="lock-clock" message={t('forms.locked')} />
    );
  }
  if (form.formError) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message={form.formError}
      />
    );
  }
  return null;
}
