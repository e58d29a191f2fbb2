import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatNumber } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import CardList from '../CardList';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import TabStrip from '../TabStrip';
import ImportContactRow from './ImportContactRow';
import ImportProductRow from './ImportProductRow';

const OUTCOMES = ['invalid', 'new', 'updated', 'unchanged'];

function ErrorRow({ row }) {
  const { t } = useTranslation();
  const { rowNumber, columnName, message } = row;
  return (
    <ListRow
      leading={<IconBadge icon="alert-outline" tone="error" />}
      title={joinDetails([t('imports.rowNumber', { rowNumber }), columnName])}
    >
      <AppText variant="secondary" tone="secondary">
        {message}
      </AppText>
    </ListRow>
  );
}

/** The rows of the file, in a tab per outcome. */
export default function ImportRowList({ job, header }) {
  const { t } = useTranslation();
  const [selectedOutcome, setSelectedOutcome] = useState(null);

  const outcomes = OUTCOMES.filter(key => job.rowCounts[key] > 0);
  const outcome = outcomes.includes(selectedOutcome)
    ? selectedOutcome
    : outcomes[0];
  const RecordRow =
    job.type === 'products' ? ImportProductRow : ImportContactRow;
  const Row = outcome === 'invalid' ? ErrorRow : RecordRow;
  const rows =
    outcome === 'invalid'
      ? job.errors
      : job.previewRows.filter(row => row.outcome === outcome);
  // A row has an entry for each of its errors.
  const listedCount = new Set(rows.map(row => row.rowNumber)).size;
  const unlistedCount = job.rowCounts[outcome] - listedCount;

  return (
    <CardList
      records={rows}
      getKey={(row, index) => `${outcome}-${index}`}
      renderRow={row => <Row row={row} />}
      header={header}
      cardHeader={
        <TabStrip
          tabs={outcomes.map(key => ({
            key,
            label: joinDetails([
              t(`imports.outcomes.${key}`),
              formatNumber(job.rowCounts[key]),
            ]),
          }))}
          activeKey={outcome}
          onChange={setSelectedOutcome}
        />
      }
      footer={
        unlistedCount > 0 && (
          <AppText variant="secondary" tone="secondary" style={styles.footer}>
            {t('imports.unlistedRows', { count: unlistedCount })}
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { textAlign: 'center' },
});
