import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getTimeZone } from 'react-native-localize';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import AuthScreen from '../../components/auth/AuthScreen';
import Button from '../../components/Button';
import CurrencyField from '../../components/forms/CurrencyField';
import TextField from '../../components/forms/TextField';
import { useForm } from '../../hooks/useForm';
import { useServerAction } from '../../hooks/useServerAction';
import {
  createCompany,
  refreshMemberships,
  signOut,
} from '../../store/sessionThunks';
import { getTimeZoneOption } from '../../utils/timeZones';
import { showToast } from '../../utils/toast';
import { buildTextRule } from '../../utils/validation';

const schema = {
  name: buildTextRule(),
  memberName: buildTextRule({ isRequired: false, emptyValue: '' }),
  warehouseName: buildTextRule(),
};

export default function CompanySetupScreen() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const email = useSelector(state => state.session.email);
  const [clientId] = useState(() => createUuid());
  const timeZone = getTimeZone();

  const form = useForm({
    initialValues: {
      name: '',
      memberName: '',
      warehouseName: t('auth.setup.defaultWarehouseName'),
      currency: 'CNY',
    },
    schema,
    onSubmit: values =>
      dispatch(createCompany({ clientId, timeZone, ...values })),
  });

  const invitationCheck = useServerAction(async () => {
    const members = await dispatch(refreshMemberships());
    if (members.length === 0) {
      showToast({
        tone: 'info',
        message: t('auth.setup.noInvitation', { email }),
      });
    }
  });

  return (
    <AuthScreen
      form={form}
      title={t('auth.setup.title')}
      description={t('auth.setup.description', { email })}
      submitLabel={t('auth.setup.submit')}
      isHeroCompact
      links={
        <>
          <Button
            variant="link"
            label={t('auth.setup.checkInvitations')}
            {...invitationCheck}
          />
          <Button
            variant="link"
            label={t('auth.setup.signOut')}
            onPress={() => dispatch(signOut())}
          />
        </>
      }
    >
      <TextField
        name="name"
        label={t('auth.setup.companyName')}
        autoCapitalize="words"
      />
      <TextField
        name="memberName"
        label={t('auth.setup.memberName')}
        placeholder={t('auth.setup.memberNamePlaceholder')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField name="warehouseName" label={t('auth.setup.warehouseName')} />
      <CurrencyField
        hint={t('auth.setup.timeZone', {
          timeZone: getTimeZoneOption(timeZone, i18n.language).label,
        })}
      />
    </AuthScreen>
  );
}
