import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getErrorMessage } from '../../api/errorMessage';
import { selectIsOnline } from '../../store/connectionSlice';
import ErrorState from '../ErrorState';

export default function ReportError({ error, ...errorStateProps }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);

  if (isOnline) {
    return (
      <ErrorState message={getErrorMessage(error, t)} {...errorStateProps} />
    );
  }
  return (
    <ErrorState
      icon="cloud-off-outline"
      tone="warning"
      title={t('reports.offline.title')}
      message={t('reports.offline.message')}
      {...errorStateProps}
    />
  );
}
