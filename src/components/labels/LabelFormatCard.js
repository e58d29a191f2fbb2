import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { LABEL_FORMATS } from '../../utils/labels';
import Card from '../Card';
import FieldFrame from '../forms/FieldFrame';
import SegmentedControl from '../forms/SegmentedControl';
import LabelPreview from './LabelPreview';

export default function LabelFormatCard({ productId, format, onChange }) {
  const { t } = useTranslation();
  return (
    <Card>
      <LabelPreview productId={productId} format={format} />
      <FieldFrame
        hint={t(`documents.labels.formatHints.${format}`)}
        style={styles.field}
      >
        <SegmentedControl
          label={t('documents.labels.format')}
          options={Object.keys(LABEL_FORMATS).map(value => ({
            value,
            label: t(`documents.labels.formats.${value}`),
          }))}
          value={format}
          onChange={onChange}
        />
      </FieldFrame>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, padding: spacing.lg },
});
