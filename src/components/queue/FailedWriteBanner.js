import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getErrorMessage } from '../../api/errorMessage';
import { findFailedWrite } from '../../store/queueDependencies';
import { selectWrites } from '../../store/queueSlice';
import Banner from '../Banner';

/** Says why a queued change of the record was refused, and opens the queue. */
export default function FailedWriteBanner({ recordId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const write = useSelector(state =>
    findFailedWrite(selectWrites(state), recordId),
  );

  if (!write) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={t('queue.refusal', { message: getErrorMessage(write.error, t) })}
      onPress={() => navigation.navigate('Queue')}
    />
  );
}
