import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { spacing, useColors } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';

const REMOVE_DISTANCE = 120;

/**
 * Calls onRemove when the row is swiped left. `children` is a function that receives a remove
 * button, labelled `label`, to render in the row for keyboards, mice and screen readers.
 */
export default function SwipeToRemove({ label, onRemove, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [translateX] = useState(() => new Animated.Value(0));

  const panGesture = usePanGesture({
    testID: 'swipe-to-remove',
    activeOffsetX: -spacing.xl,
    failOffsetY: [-spacing.md, spacing.md],
    onUpdate: event => translateX.setValue(Math.min(0, event.translationX)),
    onDeactivate: event => {
      Animated.timing(translateX, {
        toValue: 0,
        duration: 150,
        useNativeDriver: false,
      }).start();
      if (!event.canceled && event.translationX < -REMOVE_DISTANCE) {
        onRemove();
      }
    },
  });

  return (
    <View>
      <View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          { backgroundColor: colors.tint.error },
        ]}
      >
        <Icon name="trash-can-outline" tone="error" />
        <AppText variant="bodyBold" tone="error">
          {t('common.remove')}
        </AppText>
      </View>
      <GestureDetector gesture={panGesture}>
        <Animated.View
          style={{ backgroundColor: colors.card, transform: [{ translateX }] }}
        >
          {children(
            <IconButton
              icon="close"
              size={18}
              tone="inactive"
              label={label}
              onPress={onRemove}
              style={styles.removeButton}
            />,
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingRight: spacing.lg,
  },
  removeButton: { marginHorizontal: -spacing.md },
});
