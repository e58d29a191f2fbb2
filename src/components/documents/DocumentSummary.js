import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { selectContactById } from '../../store/selectors/contacts';
import { radius, useColors } from '../../theme';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';

/** Names the contact of a document, with its order number or its date range. */
export default function DocumentSummary({
  contactId,
  orderNumber,
  startDate,
  endDate,
}) {
  const colors = useColors();
  const { formatDate } = useFormat();
  const contact = useSelector(state => selectContactById(state, contactId));

  if (!contact) {
    return null;
  }
  return (
    <ListRow
      leading={<IconBadge icon="file-document-outline" tone="info" size={44} />}
      title={contact.name}
      subtitle={
        startDate
          ? `${formatDate(startDate)} – ${formatDate(endDate)}`
          : orderNumber
      }
      style={[styles.summary, { borderColor: colors.border }]}
    />
  );
}

const styles = StyleSheet.create({
  summary: { borderWidth: 1, borderRadius: radius.field },
});
