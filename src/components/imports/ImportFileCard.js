import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Banner from '../Banner';
import Card from '../Card';
import DetailRow from '../DetailRow';
import DividedRows from '../DividedRows';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import ImportColumnsRow from './ImportColumnsRow';

const MAX_LISTED_ROW_COUNT = 10;

function getVerdictProps({ rowCounts }, t) {
  if (rowCounts.invalid > 0) {
    return {
      tone: 'error',
      icon: 'alert-circle-outline',
      message: t('imports.verdicts.invalid', { count: rowCounts.invalid }),
    };
  }
  if (rowCounts.new + rowCounts.updated === 0) {
    return { message: t('imports.verdicts.unchanged') };
  }
  return {
    tone: 'success',
    icon: 'check-circle-outline',
    message: t('imports.verdicts.ready'),
  };
}

function listOmissions({ sheetName, ignoredSheetNames, skippedRowNumbers }, t) {
  const count = skippedRowNumbers.length;
  const listedNumbers = skippedRowNumbers.slice(0, MAX_LISTED_ROW_COUNT);
  const ellipsis = count > MAX_LISTED_ROW_COUNT ? '…' : '';
  return [
    ignoredSheetNames.length > 0 && t('imports.onlySheet', { sheetName }),
    count > 0 &&
      t('imports.skippedRows', {
        count,
        rowNumbers: listedNumbers.join(', ') + ellipsis,
      }),
  ].filter(Boolean);
}

export default function ImportFileCard({ job, fileName }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const hasBalances = job.columns.some(({ key }) => key === 'openingBalance');

  return (
    <Card>
      <ListRow
        leading={
          <IconBadge icon="file-table-outline" tone="success" size={44} />
        }
        title={fileName}
        subtitle={t('imports.rowCount', { count: job.rowCount })}
      >
        {listOmissions(job, t).map(text => (
          <AppText key={text} variant="secondary" tone="secondary">
            {text}
          </AppText>
        ))}
      </ListRow>
      <Banner {...getVerdictProps(job, t)} style={styles.verdict} />
      <DividedRows>
        <ImportColumnsRow columns={job.columns} />
        {hasBalances && job.status === 'ready' && (
          <DetailRow
            label={t('imports.openingBalanceTotal')}
            value={formatMoney(job.openingBalanceTotal)}
          />
        )}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: { marginHorizontal: spacing.lg },
});
