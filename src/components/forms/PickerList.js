import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Divider from '../Divider';
import NoResults from '../NoResults';
import SearchField from '../SearchField';
import VirtualList from '../VirtualList';

function Separator() {
  return <Divider isInset />;
}

/** The body of a tall picker sheet: search, an optional `addButton`, and a virtualized list. */
export default function PickerList({
  query,
  onQueryChange,
  searchPlaceholder,
  searchTrailing,
  hint,
  addButton,
  emptyMessage,
  onSelect,
  data,
  ...listProps
}) {
  function selectOnlyResult() {
    if (data.length === 1) {
      onSelect(data[0]);
    }
  }

  return (
    <>
      <View style={styles.header}>
        <SearchField
          value={query}
          onChangeText={onQueryChange}
          placeholder={searchPlaceholder}
          trailing={searchTrailing}
          onSubmitEditing={selectOnlyResult}
        />
        {hint && (
          <AppText variant="secondary" tone="secondary">
            {hint}
          </AppText>
        )}
        {addButton && (
          <Button
            variant="link"
            icon="plus-circle-outline"
            style={styles.addButton}
            {...addButton}
          />
        )}
      </View>
      <Divider />
      <VirtualList
        data={data}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          query ? (
            <NoResults query={query} onClear={() => onQueryChange('')} />
          ) : (
            <AppText tone="secondary" style={styles.emptyMessage}>
              {emptyMessage}
            </AppText>
          )
        }
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  addButton: { justifyContent: 'flex-start' },
  emptyMessage: { padding: spacing.xl, textAlign: 'center' },
});
