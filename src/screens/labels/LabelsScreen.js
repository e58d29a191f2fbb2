import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import ProductPickerSheet from '../../components/forms/ProductPickerSheet';
import LabelCount from '../../components/labels/LabelCount';
import LabelFormatCard from '../../components/labels/LabelFormatCard';
import LabelLineRow from '../../components/labels/LabelLineRow';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { useLabelLines } from '../../hooks/labels/useLabelLines';
import { useExport } from '../../hooks/useExport';
import { useLayout } from '../../hooks/useLayout';
import { preferenceChanged } from '../../store/preferencesSlice';
import { sizes, spacing } from '../../theme';

export default function LabelsScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { hasDetailPane } = useLayout();
  const format = useSelector(state => state.preferences.labelFormat);
  const { lines, errorMessage, ...lineActions } = useLabelLines(
    route.params?.productIds,
  );
  const { shareExport, isExporting } = useExport();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function shareLabels() {
    const parameters = {
      format,
      lines: lines.map(({ productId, copyCount }) => ({
        productId,
        copyCount,
      })),
    };
    shareExport({ type: 'labels', parameters });
  }

  const hasLines = lines.length > 0;
  const addButton = {
    label: t('documents.labels.add'),
    // On iOS, an open picker would cover the share sheet.
    disabled: isExporting,
    onPress: () => setIsPickerVisible(true),
  };
  const shareButton = {
    label: t('documents.sharePdf'),
    isLoading: isExporting,
    disabled: Boolean(errorMessage),
    onPress: shareLabels,
  };
  const footerContent = errorMessage ? (
    <Banner tone="error" icon="alert-circle-outline" message={errorMessage} />
  ) : (
    <LabelCount lines={lines} format={format} />
  );
  const formatCard = hasLines && (
    <LabelFormatCard
      productId={lines[0].productId}
      format={format}
      onChange={value =>
        dispatch(preferenceChanged({ key: 'labelFormat', value }))
      }
    />
  );
  const listHeader = (
    <>
      {!hasDetailPane && formatCard}
      <SectionTitle
        title={t('documents.labels.copies')}
        style={styles.sectionTitle}
        trailing={
          lines.length > 1 && (
            <Button
              variant="link"
              label={t('documents.labels.removeAll')}
              onPress={lineActions.removeAllProducts}
            />
          )
        }
      />
    </>
  );

  return (
    <Screen
      title={t('documents.labels.title')}
      offlineMessage={t('documents.labels.offline')}
      maxWidth={hasDetailPane ? sizes.pageMaxWidth : undefined}
      footerContent={hasLines && footerContent}
      footerButtons={hasLines ? [addButton, shareButton] : []}
    >
      {hasLines ? (
        <View style={styles.columns}>
          <View style={styles.list}>
            <CardList
              hasInputs
              header={listHeader}
              records={lines}
              getKey={line => line.productId}
              renderRow={line => (
                <LabelLineRow
                  line={line}
                  onChangeCopies={lineActions.changeCopies}
                  onRemove={lineActions.removeProduct}
                />
              )}
            />
          </View>
          {hasDetailPane && <View style={styles.sidePane}>{formatCard}</View>}
        </View>
      ) : (
        <EmptyState
          icon="qrcode"
          title={t('documents.labels.emptyTitle')}
          message={t('documents.labels.emptyMessage')}
          action={addButton}
        />
      )}
      <ProductPickerSheet
        isVisible={isPickerVisible}
        onSelect={lineActions.addProduct}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  sidePane: { width: 360, paddingTop: spacing.lg, paddingRight: spacing.lg },
  sectionTitle: { minHeight: sizes.touchTarget, marginVertical: -spacing.sm },
});
