import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmContext } from '../hooks/useConfirm';
import AppText from './AppText';
import BottomSheet from './BottomSheet';

export default function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);
  const confirm = useCallback(
    options => new Promise(resolve => setRequest({ ...options, resolve })),
    [],
  );

  function resolveRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <BottomSheet
          isVisible
          title={request.title}
          onClose={() => resolveRequest(false)}
          footerButtons={[
            {
              label: request.cancelLabel ?? t('common.cancel'),
              onPress: () => resolveRequest(false),
            },
            {
              label: request.confirmLabel ?? t('common.confirm'),
              variant: request.isDestructive ? 'danger' : 'primary',
              onPress: () => resolveRequest(true),
            },
          ]}
        >
          <AppText tone="secondary">{request.message}</AppText>
        </BottomSheet>
      )}
    </ConfirmContext>
  );
}
