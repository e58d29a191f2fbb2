import DetailRow from './DetailRow';
import DividedRows from './DividedRows';

/** `details` holds DetailRow props; falsy entries and those without a value are skipped. */
export default function DetailList({ details }) {
  return (
    <DividedRows>
      {details
        .filter(detail => detail && detail.value)
        .map(detail => (
          <DetailRow key={detail.label} {...detail} />
        ))}
    </DividedRows>
  );
}
