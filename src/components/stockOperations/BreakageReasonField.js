import { useTranslation } from 'react-i18next';

import { useFormField } from '../../hooks/useFormField';
import { BREAKAGE_REASONS } from '../../utils/presets';
import FieldFrame from '../forms/FieldFrame';
import PresetChips from '../forms/PresetChips';

export default function BreakageReasonField() {
  const { t } = useTranslation();
  const field = useFormField('reason');
  const label = t('stockOperations.breakage.reason');
  return (
    <FieldFrame field={field} label={label}>
      <PresetChips
        label={label}
        presets={BREAKAGE_REASONS.map(value => ({
          value,
          label: t(`glass.breakageReasons.${value}`),
        }))}
        value={field.value}
        onSelect={({ value }) => field.setValue(value)}
      />
    </FieldFrame>
  );
}
