import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import ActionSheet from '../ActionSheet';
import IconButton from '../IconButton';

/** The button that opens a line's options. `actions` are those of ActionSheet. */
export default function LineMenu({ title, actions }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.menu}>
      <IconButton
        icon="dots-vertical"
        size={20}
        tone="inactive"
        label={t('orderForm.options', { name: title })}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { marginLeft: -spacing.sm, marginRight: -spacing.lg },
});
