import { Fragment } from 'react';

import DetailRow from './DetailRow';
import Divider from './Divider';

/** `details` holds DetailRow props; falsy entries and those without a value are skipped. */
export default function DetailList({ details }) {
  return details
    .filter(detail => detail && detail.value)
    .map((detail, index) => (
      <Fragment key={detail.label}>
        {index > 0 && <Divider isInset />}
        <DetailRow {...detail} />
      </Fragment>
    ));
}
