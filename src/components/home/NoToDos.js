import { useTranslation } from 'react-i18next';

import EmptyState from '../EmptyState';

export default function NoToDos({ isCompact }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact={isCompact}
      icon="check"
      tone="success"
      title={t('home.toDo.emptyTitle')}
      message={t('home.toDo.emptyMessage')}
    />
  );
}
