import { useTranslation } from 'react-i18next';

import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';

const ICONS_BY_BLOCKER = {
  isLast: 'warehouse',
  hasStock: 'layers-outline',
  hasOpenOrders: 'clipboard-text-outline',
};

/** `blockers` is the result of selectArchiveBlockers. */
export default function ArchiveRefusalSheet({ warehouse, blockers, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible
      isPadded={false}
      title={t('warehouses.refusalTitle', { name: warehouse.name })}
      footerButtons={[{ label: t('queue.dismiss'), onPress: onClose }]}
      onClose={onClose}
    >
      {blockers.map(blocker => (
        <ListRow
          key={blocker}
          leading={
            <IconBadge icon={ICONS_BY_BLOCKER[blocker]} tone="warning" />
          }
          title={t(`warehouses.blockers.${blocker}.title`)}
          isDense
        >
          <AppText variant="secondary" tone="secondary">
            {t(`warehouses.blockers.${blocker}.remedy`)}
          </AppText>
        </ListRow>
      ))}
    </BottomSheet>
  );
}
