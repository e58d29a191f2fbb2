import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFirstSteps } from '../../hooks/home/useFirstSteps';
import { usePermissions } from '../../hooks/usePermissions';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import DividedRows from '../DividedRows';
import IconBadge from '../IconBadge';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import ProgressBar from '../ProgressBar';
import SectionTitle from '../SectionTitle';

const ICONS_BY_STEP = {
  product: 'layers-plus',
  purchase: 'cart-plus',
  scan: 'barcode-scan',
  sale: 'tag-plus-outline',
  team: 'account-plus-outline',
};

function StepRow({ step }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`home.firstSteps.${step.key}.title`);

  if (step.isDone) {
    return (
      <ListRow
        leading={<IconBadge icon="check" tone="success" />}
        title={title}
        titleTone="inactive"
        subtitle={t('common.done')}
      />
    );
  }
  return (
    <ListRow
      hasChevron
      leading={<IconBadge icon={ICONS_BY_STEP[step.key]} tone="info" />}
      title={title}
      subtitle={t(`home.firstSteps.${step.key}.description`)}
      onPress={() => navigation.navigate(...step.route)}
    />
  );
}

export default function FirstStepsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManageCompany } = usePermissions();
  const { steps, isVisible, dismissSteps } = useFirstSteps();

  if (!isVisible) {
    return null;
  }
  const doneCount = steps.filter(step => step.isDone).length;
  return (
    <Card>
      <View style={styles.header}>
        <SectionTitle
          title={t('home.firstSteps.title')}
          trailing={
            <>
              <AppText variant="secondary" tone="secondary">
                {t('home.firstSteps.progress', {
                  doneCount,
                  stepCount: steps.length,
                })}
              </AppText>
              <IconButton
                icon="close"
                size={20}
                tone="inactive"
                label={t('home.firstSteps.dismiss')}
                onPress={dismissSteps}
                style={styles.dismissButton}
              />
            </>
          }
        />
        <ProgressBar
          tone="success"
          label={t('home.firstSteps.title')}
          progress={doneCount / steps.length}
        />
      </View>
      <DividedRows>
        {steps.map(step => (
          <StepRow key={step.key} step={step} />
        ))}
        {canManageCompany && (
          <Button
            variant="link"
            label={t('common.importSpreadsheet')}
            onPress={() => navigation.navigate('Import', { type: 'products' })}
          />
        )}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  dismissButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
