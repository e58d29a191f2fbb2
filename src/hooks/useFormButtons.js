import { useTranslation } from 'react-i18next';

/**
 * Returns the Button props of a form's footer. `buttons` defaults to Save. A button without
 * onPress submits the form with its `intent`; falsy entries are skipped.
 */
export function useFormButtons(form, buttons) {
  const { t } = useTranslation();

  if (form.isLocked) {
    return [
      {
        label: t('forms.leavePending'),
        disabled: form.isSubmitting,
        onPress: form.leavePending,
      },
      {
        label: t('common.retry'),
        isLoading: form.isSubmitting,
        onPress: form.retry,
      },
    ];
  }

  return (buttons ?? [{ label: t('common.save') }])
    .filter(Boolean)
    .map(({ intent, disabled, onPress, ...buttonProps }) => ({
      ...buttonProps,
      disabled: disabled || form.isSubmitting,
      isLoading: form.isSubmitting && !onPress && form.activeIntent === intent,
      onPress: onPress ?? (() => form.submit(intent)),
    }));
}
