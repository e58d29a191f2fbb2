import Card from '../Card';
import DividedRows from '../DividedRows';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import SectionTitle from '../SectionTitle';

/** `rows` holds `icon`, `tone` and ListRow props; falsy entries are skipped. */
export default function SettingsSection({ title, rows }) {
  return (
    <>
      <SectionTitle title={title} />
      <Card>
        <DividedRows>
          {rows.filter(Boolean).map(({ icon, tone, ...rowProps }) => (
            <ListRow
              key={icon}
              leading={<IconBadge icon={icon} tone={tone} />}
              hasChevron={Boolean(rowProps.onPress)}
              {...rowProps}
            />
          ))}
        </DividedRows>
      </Card>
    </>
  );
}
