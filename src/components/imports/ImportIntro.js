import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import IconBadge from '../IconBadge';
import TabStrip from '../TabStrip';
import SampleSheet from './SampleSheet';

const IMPORT_TYPES = ['products', 'customers', 'suppliers'];

function Tip({ icon, text }) {
  return (
    <View style={styles.tip}>
      <IconBadge icon={icon} />
      <AppText variant="secondary" tone="secondary" style={styles.tipText}>
        {text}
      </AppText>
    </View>
  );
}

export default function ImportIntro({ type, onTypeChange }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <TabStrip
          tabs={IMPORT_TYPES.map(key => ({
            key,
            label: t(`imports.${key}.tab`),
          }))}
          activeKey={type}
          onChange={onTypeChange}
        />
        <View style={styles.content}>
          <View style={styles.heading}>
            <AppText role="heading" variant="heading">
              {t(`imports.${type}.heading`)}
            </AppText>
            <AppText tone="secondary">{t(`imports.${type}.message`)}</AppText>
          </View>
          <SampleSheet type={type} />
        </View>
      </Card>
      <Card isPadded>
        <Tip icon="table-headers-eye" text={t('imports.tips.columns')} />
        <Tip icon="shield-check-outline" text={t('imports.tips.review')} />
        <Tip icon="file-table-outline" text={t('imports.tips.limits')} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
  heading: { gap: spacing.xs },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tipText: { flex: 1 },
});
