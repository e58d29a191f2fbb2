import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '../../theme';
import Card from '../Card';
import DividedRows from '../DividedRows';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import SectionTitle from '../SectionTitle';

function SettingsRow({ icon, tone, isLoading = false, ...rowProps }) {
  const colors = useColors();
  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} />}
      trailing={isLoading && <ActivityIndicator color={colors.text.brand} />}
      hasChevron={Boolean(rowProps.onPress) && !isLoading}
      disabled={isLoading}
      aria-busy={isLoading}
      style={isLoading && styles.loading}
      {...rowProps}
    />
  );
}

/** `rows` holds `icon`, `tone`, `isLoading` and ListRow props; falsy entries are skipped. */
export default function SettingsSection({ title, rows }) {
  return (
    <>
      <SectionTitle title={title} />
      <Card>
        <DividedRows>
          {rows.filter(Boolean).map(row => (
            <SettingsRow key={row.icon} {...row} />
          ))}
        </DividedRows>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  loading: { opacity: 0.8 },
});
