import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { countByStatus } from '../../utils/stockCount';
import Banner from '../Banner';
import Card from '../Card';
import StatRow from '../StatRow';

/** `review` is the result of selectCountReview. */
export default function CountReviewSummary({
  review: { lines, omittedCount },
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { gain, loss } = countByStatus(lines);
  const buildStat = (name, count, tone) => ({
    label: t(`stockCount.review.stats.${name}`),
    value: formatNumber(count),
    tone: count > 0 ? tone : 'default',
  });

  return (
    <>
      <Card>
        <StatRow
          stats={[
            buildStat('counted', lines.length, 'default'),
            buildStat('gains', gain, 'info'),
            buildStat('losses', loss, 'error'),
          ]}
        />
      </Card>
      {omittedCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={t('stockCount.review.omittedCount', { count: omittedCount })}
        />
      )}
    </>
  );
}
