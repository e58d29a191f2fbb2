import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import AuthScreen from '../../components/auth/AuthScreen';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import TextField from '../../components/forms/TextField';
import { useForm } from '../../hooks/useForm';
import { selectIsOnline } from '../../store/connectionSlice';
import { preferenceChanged } from '../../store/preferencesSlice';
import { requestCode } from '../../store/sessionThunks';
import { buildEmailRule } from '../../utils/validation';

const schema = { email: buildEmailRule() };

export default function SignInScreen() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const { email: lastEmail, signOutReason } = useSelector(
    state => state.session,
  );

  const form = useForm({
    initialValues: { email: lastEmail ?? '' },
    schema,
    onSubmit: async ({ email }) => {
      await dispatch(requestCode({ email }));
      navigation.navigate('SignInCode', { email });
    },
  });

  function switchLanguage() {
    const value = i18n.language === 'zh' ? 'en' : 'zh';
    dispatch(preferenceChanged({ key: 'language', value }));
  }

  return (
    <AuthScreen
      form={form}
      title={t('auth.signIn.title')}
      description={t('auth.signIn.description')}
      submitLabel={t('auth.signIn.sendCode')}
      links={
        <Button
          variant="link"
          icon="translate"
          label={t('auth.otherLanguage')}
          onPress={switchLanguage}
        />
      }
    >
      {signOutReason && (
        <Banner
          tone="warning"
          icon="logout"
          message={t('auth.signIn.signedOut', {
            reason: signOutReason.message,
          })}
        />
      )}
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t('auth.signIn.offline')}
        />
      )}
      <TextField
        name="email"
        label={t('auth.signIn.email')}
        placeholder="name@example.com"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </AuthScreen>
  );
}
