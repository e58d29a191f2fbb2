import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useServerAction } from '../../hooks/useServerAction';
import { requestCode } from '../../store/sessionThunks';
import { showToast } from '../../utils/toast';
import AppText from '../AppText';
import Button from '../Button';

const RESEND_DELAY_SECONDS = 59;

/** A countdown, then a link that mails a new code to `email`. */
export default function ResendCodeLink({ email, onResent }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [sentAt, setSentAt] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] =
    useState(RESEND_DELAY_SECONDS);

  // Reads the clock, because timers pause while the user is in the mail app.
  useEffect(() => {
    const intervalId = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - sentAt) / 1000);
      setRemainingSeconds(Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds));
    }, 1000);
    return () => clearInterval(intervalId);
  }, [sentAt]);

  const resendAction = useServerAction(async () => {
    await dispatch(requestCode({ email }));
    setSentAt(Date.now());
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    showToast({ message: t('auth.code.resent') });
    onResent();
  });

  if (remainingSeconds > 0) {
    const time = `0:${String(remainingSeconds).padStart(2, '0')}`;
    return (
      <AppText tone="secondary">{t('auth.code.resendIn', { time })}</AppText>
    );
  }
  return (
    <Button variant="link" label={t('auth.code.resend')} {...resendAction} />
  );
}
