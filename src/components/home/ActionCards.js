import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSelector } from 'react-redux';

import { useLayout } from '../../hooks/useLayout';
import { selectMember } from '../../store/selectors/company';
import { radius, spacing, useColors } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Touchable from '../Touchable';
import { listHomeActions } from './homeActions';

/** Two slanted panes along the bottom of a card. */
function CardPanes() {
  const colors = useColors();
  const paneProps = { fill: colors.activeTab, fillOpacity: 0.5 };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Path d="M0 74 100 44V100H0Z" {...paneProps} />
        <Path d="M0 94 100 64V100H0Z" {...paneProps} />
      </Svg>
    </View>
  );
}

function ActionCard({ action }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { isNarrow, hasDetailPane: hasDescription } = useLayout();
  const title = t(`home.actions.${action.key}.title`);
  const description = t(`home.actions.${action.key}.description`);

  return (
    <Card style={styles.card}>
      <CardPanes />
      <Touchable
        label={title}
        accessibilityHint={description}
        onPress={() => navigation.navigate(...action.route)}
        style={[styles.content, hasDescription && styles.wideContent]}
      >
        {hasDescription ? (
          <View style={styles.text}>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="secondary" tone="secondary">
              {description}
            </AppText>
          </View>
        ) : (
          <AppText
            adjustsFontSizeToFit
            numberOfLines={2}
            variant={isNarrow ? 'secondaryBold' : 'bodyBold'}
          >
            {title}
          </AppText>
        )}
        <View
          style={[styles.badge, { backgroundColor: colors.solid[action.tone] }]}
        >
          <Icon name={action.icon} tone="onBrand" />
        </View>
      </Touchable>
    </Card>
  );
}

export default function ActionCards() {
  const role = useSelector(state => selectMember(state)?.role);
  return (
    <View style={styles.row}>
      {listHomeActions(role).map(action => (
        <ActionCard key={action.key} action={action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: 10,
  },
  wideContent: { flexDirection: 'row', minHeight: 88, padding: spacing.lg },
  text: { flex: 1, gap: 2 },
  badge: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: radius.field,
  },
});
