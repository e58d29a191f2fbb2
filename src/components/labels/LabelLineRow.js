import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectProductById } from '../../store/selectors/products';
import AppText from '../AppText';
import StepperInput from '../forms/StepperInput';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import SyncStatusChip from '../SyncStatusChip';

function LabelLineRow({ line, onChangeCopies, onRemove }) {
  const { t } = useTranslation();
  const { id, name, sku, syncStatus } = useSelector(state =>
    selectProductById(state, line.productId),
  );

  const controls = (
    <View style={styles.controls}>
      <StepperInput
        // A recycled row must not keep the focus for another product.
        key={id}
        isInteger
        label={t('documents.labels.copiesOf', { name })}
        value={line.copyText}
        isInvalid={Boolean(line.error)}
        returnKeyType="done"
        onChangeText={copyText => onChangeCopies(id, copyText)}
        style={styles.stepper}
      />
      <IconButton
        icon="close"
        size={18}
        tone="inactive"
        label={t('documents.labels.remove', { name })}
        onPress={() => onRemove(id)}
      />
    </View>
  );
  return (
    <ListRow title={name} subtitle={sku} trailing={controls} style={styles.row}>
      <View style={styles.status}>
        <SyncStatusChip status={syncStatus} />
      </View>
      {Boolean(line.error) && (
        <AppText role="alert" variant="secondaryBold" tone="error">
          {line.error}
        </AppText>
      )}
    </ListRow>
  );
}

export default memo(LabelLineRow);

const styles = StyleSheet.create({
  row: { paddingRight: 0 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  stepper: { width: 132 },
  status: { alignItems: 'flex-start' },
});
