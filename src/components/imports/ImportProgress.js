import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useColors } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import ProgressBar from '../ProgressBar';

function getStepIndex({ uploadedFraction, rowCount }) {
  if (uploadedFraction < 1) {
    return 0;
  }
  return rowCount === 0 ? 1 : 2;
}

function Step({ label, isActive, isDone }) {
  const colors = useColors();
  return (
    <View style={styles.step}>
      {isActive ? (
        <ActivityIndicator aria-hidden color={colors.text.info} />
      ) : (
        <Icon
          name={isDone ? 'check-circle' : 'circle-outline'}
          size={20}
          tone={isDone ? 'success' : 'inactive'}
        />
      )}
      <AppText
        variant={isActive ? 'bodyBold' : 'body'}
        tone={isActive || isDone ? 'default' : 'inactive'}
        style={styles.stepLabel}
      >
        {label}
      </AppText>
    </View>
  );
}

export default function ImportProgress({
  fileName,
  uploadedFraction,
  rowCount,
}) {
  const { t } = useTranslation();
  const stepIndex = getStepIndex({ uploadedFraction, rowCount });
  const stepLabels = [
    t('imports.steps.upload'),
    t('imports.steps.read'),
    rowCount === 0
      ? t('imports.steps.check')
      : t('imports.steps.checkRows', { count: rowCount }),
  ];

  return (
    <Card>
      <ListRow
        leading={
          <IconBadge icon="file-table-outline" tone="success" size={44} />
        }
        title={fileName}
        subtitle={t('imports.nothingSavedYet')}
      />
      <View style={styles.steps}>
        <ProgressBar
          label={stepLabels[stepIndex]}
          progress={Math.max(stepIndex, uploadedFraction) / stepLabels.length}
        />
        {stepLabels.map((label, index) => (
          <Step
            key={index}
            label={label}
            isActive={index === stepIndex}
            isDone={index < stepIndex}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepLabel: { flex: 1 },
});
