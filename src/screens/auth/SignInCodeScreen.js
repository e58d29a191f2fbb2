import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import AppText from '../../components/AppText';
import AuthScreen from '../../components/auth/AuthScreen';
import CodeInput, { CODE_LENGTH } from '../../components/auth/CodeInput';
import ResendCodeLink from '../../components/auth/ResendCodeLink';
import Button from '../../components/Button';
import TextField from '../../components/forms/TextField';
import { useForm } from '../../hooks/useForm';
import { verifyCode } from '../../store/sessionThunks';
import { addCheck, buildTextRule } from '../../utils/validation';

export default function SignInCodeScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { email } = useRoute().params;

  const form = useForm({
    initialValues: { code: '' },
    schema: {
      code: addCheck(
        buildTextRule(),
        code => code.length < CODE_LENGTH && t('auth.code.incomplete'),
      ),
    },
    onSubmit: ({ code }) => dispatch(verifyCode({ email, code })),
  });

  // An incomplete code is a new attempt, so reset clears the message of the previous one.
  const handleCodeChange = useEffectEvent(code =>
    code.length === CODE_LENGTH ? form.submit() : form.reset({ code }),
  );
  useEffect(() => {
    handleCodeChange(form.values.code);
  }, [form.values.code]);

  return (
    <AuthScreen
      form={form}
      title={t('auth.code.title')}
      description={
        <>
          {t('auth.code.beforeEmail')}
          <AppText variant="bodyBold">{email}</AppText>
          {t('auth.code.afterEmail')}
        </>
      }
      submitLabel={t('auth.code.submit')}
      links={
        <>
          <Button
            variant="link"
            label={t('auth.code.changeEmail')}
            onPress={navigation.goBack}
          />
          <ResendCodeLink email={email} onResent={form.reset} />
        </>
      }
    >
      <TextField
        name="code"
        label={t('auth.code.label')}
        isLabelHidden
        Input={CodeInput}
      />
    </AuthScreen>
  );
}
