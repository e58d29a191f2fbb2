import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { useWriteDescription } from '../../hooks/useWriteDescription';
import { selectToday } from '../../store/selectors/company';
import { joinDetails } from '../../utils/text';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import StatusChip from '../StatusChip';

/** `chip` holds StatusChip props; `badge` overrides the icon and tone of the write's type. */
export default function WriteSummary({ write, badge, chip, children }) {
  const { formatRelativeDate, formatTime } = useFormat();
  const today = useSelector(selectToday);
  const { icon, tone, title, subtitle } = useWriteDescription(write);

  function formatEntryTime(timestamp) {
    const date = formatRelativeDate(timestamp);
    const time = formatTime(timestamp);
    return date === formatRelativeDate(today) ? time : `${date} ${time}`;
  }

  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} {...badge} />}
      title={title}
      subtitle={joinDetails([subtitle, formatEntryTime(write.createdAt)])}
      trailing={chip && <StatusChip {...chip} />}
    >
      {children}
    </ListRow>
  );
}
