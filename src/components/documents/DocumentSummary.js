import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { radius, useColors } from '../../theme';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';

/** Names the contact of a document, with its order number or its date range. */
export default function DocumentSummary({ contact, orderNumber, dateRange }) {
  const colors = useColors();
  const { formatDateRange } = useFormat();
  return (
    <ListRow
      leading={<IconBadge icon="file-document-outline" tone="info" size={44} />}
      title={contact.name}
      subtitle={dateRange ? formatDateRange(dateRange) : orderNumber}
      style={[styles.summary, { borderColor: colors.border }]}
    />
  );
}

const styles = StyleSheet.create({
  summary: { borderWidth: 1, borderRadius: radius.field },
});
