import { useFormat } from '../../hooks/useFormat';
import { useWriteDescription } from '../../hooks/useWriteDescription';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import StatusChip from '../StatusChip';

/** `chip` holds StatusChip props; `badge` overrides the icon and tone of the write's type. */
export default function WriteSummary({ write, badge, chip, children }) {
  const { formatDateTime } = useFormat();
  const { icon, tone, title, subtitle } = useWriteDescription(write);
  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} {...badge} />}
      title={title}
      subtitle={[subtitle, formatDateTime(write.createdAt)]
        .filter(Boolean)
        .join(' · ')}
      trailing={chip && <StatusChip {...chip} />}
    >
      {children}
    </ListRow>
  );
}
