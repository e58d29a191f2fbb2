import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useImportReview } from '../../hooks/imports/useImportReview';
import { useCostMask } from '../../hooks/useCostMask';
import { useLayout } from '../../hooks/useLayout';
import { selectIsOnline } from '../../store/connectionSlice';
import { sizes, spacing } from '../../theme';
import Screen from '../Screen';
import ImportDone from './ImportDone';
import ImportFileCard from './ImportFileCard';
import ImportPricesCard from './ImportPricesCard';
import ImportRowList from './ImportRowList';
import ImportStockCard from './ImportStockCard';

const SUMMARY_PANE_WIDTH = 400;

/** @param {{checkedJob: import('../../store/importThunks').Import}} props */
export default function ImportReview({
  checkedJob,
  fileName,
  onChooseFile,
  onRestart,
}) {
  const { t } = useTranslation();
  const { hasDetailPane } = useLayout();
  const { toggleAction } = useCostMask();
  const isOnline = useSelector(selectIsOnline);
  const { job, isBusy, commitAction, pendingOptions, changeOptions } =
    useImportReview(checkedJob);

  if (job.status === 'completed') {
    return <ImportDone job={job} onRestart={onRestart} />;
  }

  const changedCount = job.rowCounts.new + job.rowCounts.updated;
  const canCommit = job.status === 'ready' && changedCount > 0;
  const disabled = isBusy || !isOnline;
  const footerButtons = [
    {
      label: canCommit ? t('imports.changeFile') : t('imports.chooseAgain'),
      disabled,
      onPress: onChooseFile,
    },
    canCommit && {
      label: t('imports.commit', { count: changedCount }),
      disabled,
      ...commitAction,
    },
  ];
  const optionProps = { job, pendingOptions, onChange: changeOptions };
  const summary = (
    <>
      <ImportFileCard job={job} fileName={fileName} />
      <ImportPricesCard {...optionProps} />
      <ImportStockCard {...optionProps} />
    </>
  );

  return (
    <Screen
      title={t(`imports.${job.type}.title`)}
      headerActions={[job.type !== 'customers' && toggleAction]}
      offlineMessage={t('imports.offline')}
      maxWidth={hasDetailPane ? sizes.pageMaxWidth : sizes.formMaxWidth}
      footerButtons={footerButtons}
    >
      {hasDetailPane ? (
        <View style={styles.panes}>
          <ScrollView
            style={styles.summaryPane}
            contentContainerStyle={styles.summary}
          >
            {summary}
          </ScrollView>
          <View style={styles.listPane}>
            <ImportRowList job={job} />
          </View>
        </View>
      ) : (
        <ImportRowList job={job} header={summary} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  summaryPane: { flexGrow: 0, width: SUMMARY_PANE_WIDTH },
  summary: { gap: spacing.md, padding: spacing.lg, paddingRight: 0 },
  listPane: { flex: 1 },
});
