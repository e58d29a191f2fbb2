import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors } from '../../theme';
import { SCAN_TYPES } from '../../utils/stockEntry';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** Chooses between stock-in and stock-out, on top of the camera image. */
export default function ScanTypeSwitch({ value, onChange }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      style={[styles.track, { backgroundColor: colors.cameraScrim }]}
    >
      {SCAN_TYPES.map(type => {
        const isSelected = type === value;
        const label = t(`scan.${type}.scan`);
        return (
          <Touchable
            key={type}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={styles.target}
          >
            <View
              style={[
                styles.pill,
                isSelected && { backgroundColor: colors.text.onBrand },
              ]}
            >
              <AppText
                variant="bodyBold"
                tone="onBrand"
                maxFontSizeMultiplier={1.1}
                style={isSelected && { color: colors.header }}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.button },
  target: { padding: spacing.xs },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
});
