import { Fragment } from 'react';

import Card from '../Card';
import Divider from '../Divider';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import SectionTitle from '../SectionTitle';

/** `rows` holds `icon`, `tone` and ListRow props; falsy entries are skipped. */
export default function SettingsSection({ title, rows }) {
  return (
    <>
      <SectionTitle title={title} />
      <Card>
        {rows.filter(Boolean).map(({ icon, tone, ...rowProps }, index) => (
          <Fragment key={icon}>
            {index > 0 && <Divider isInset />}
            <ListRow
              leading={<IconBadge icon={icon} tone={tone} />}
              hasChevron={Boolean(rowProps.onPress)}
              {...rowProps}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
