import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useScreenPlacement } from '../../hooks/useScreenPlacement';
import { spacing, useColors } from '../../theme';
import { getBalanceStatus } from '../../utils/contacts';
import { isPositive, toDecimal } from '../../utils/decimal';
import AppText from '../AppText';
import Card from '../Card';
import CostMaskToggle from '../CostMaskToggle';
import DetailRow from '../DetailRow';
import Divider from '../Divider';
import MoneyFigure from '../finance/MoneyFigure';
import Icon from '../Icon';
import SyncStatusChip from '../SyncStatusChip';
import Touchable from '../Touchable';

// Parts of the balance that no order shows.
const UNALLOCATED_FIELDS = ['availableCredit', 'openingOutstandingAmount'];

/** `shortcuts` holds {icon, label, onPress}. */
export default function ContactBalanceCard({ contact, shortcuts }) {
  const { t } = useTranslation();
  const { isDetailPane } = useScreenPlacement();
  const colors = useColors();
  const { formatMoney } = useFormat();
  const status = getBalanceStatus(contact);

  return (
    <Card>
      <MoneyFigure
        label={t(`contacts.${contact.kind}.${status}`)}
        amount={toDecimal(contact.balance).abs()}
        tone={status === 'credit' ? 'success' : 'default'}
      >
        <SyncStatusChip status={contact.syncStatus} />
        {contact.kind === 'supplier' && !isDetailPane && (
          <CostMaskToggle style={styles.costToggle} />
        )}
      </MoneyFigure>
      {UNALLOCATED_FIELDS.filter(field => isPositive(contact[field])).map(
        field => (
          <DetailRow
            key={field}
            label={t(`contacts.${field}`)}
            value={formatMoney(contact[field])}
            style={styles.detail}
          />
        ),
      )}
      <Divider />
      <View style={styles.shortcuts}>
        {shortcuts.map(({ icon, label, onPress }, index) => (
          <Touchable
            key={label}
            label={label}
            onPress={() => onPress()}
            style={[
              styles.shortcut,
              index > 0 && styles.laterShortcut,
              { borderColor: colors.border },
            ]}
          >
            <Icon name={icon} tone="info" />
            <AppText variant="secondaryBold" tone="info">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  costToggle: { marginVertical: -spacing.md, marginRight: -spacing.md },
  detail: { marginTop: -spacing.sm, paddingTop: 0 },
  shortcuts: { flexDirection: 'row', paddingVertical: spacing.sm },
  shortcut: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  laterShortcut: { borderLeftWidth: 1 },
});
