import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getTimeZone } from 'react-native-localize';
import { useSelector } from 'react-redux';

import { selectTimeZone } from '../../store/selectors/company';
import { listTimeZoneOptions } from '../../utils/timeZones';
import SelectField from '../forms/SelectField';

export default function TimeZoneField() {
  const { t, i18n } = useTranslation();
  const companyZoneId = useSelector(selectTimeZone);
  const options = useMemo(
    () => listTimeZoneOptions([companyZoneId, getTimeZone()], i18n.language),
    [companyZoneId, i18n.language],
  );

  return (
    <SelectField
      name="timeZone"
      label={t('settings.companyForm.timeZone')}
      hint={t('settings.companyForm.timeZoneHint')}
      variant="box"
      options={options}
    />
  );
}
