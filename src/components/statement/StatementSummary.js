import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { isPositive, negateMoney } from '../../utils/decimal';
import AppText from '../AppText';
import Card from '../Card';
import DetailList from '../DetailList';
import Divider from '../Divider';
import MoneyFigure from '../finance/MoneyFigure';
import StatRow from '../StatRow';

/** The closing balance with its two parts, and how it follows from the opening balance. */
export default function StatementSummary({ statement, period }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <>
      <Card>
        <MoneyFigure
          label={t('statement.closingBalance')}
          amount={statement.closingBalance}
        >
          <AppText variant="secondary" tone="secondary">
            {period}
          </AppText>
        </MoneyFigure>
        {isPositive(statement.closingBalance) && (
          <>
            <Divider />
            <StatRow
              stats={[
                {
                  label: t('statement.delivered'),
                  value: formatMoney(statement.deliveredBalance),
                },
                {
                  label: t('statement.undelivered'),
                  value: formatMoney(statement.undeliveredBalance),
                },
              ]}
            />
          </>
        )}
      </Card>
      <Card>
        <DetailList
          details={[
            {
              label: t('statement.openingBalance'),
              value: formatMoney(statement.openingBalance),
            },
            {
              label: t('statement.billed'),
              value: formatMoney(statement.billedAmount, { isSigned: true }),
            },
            {
              label: t('statement.settled'),
              value: formatMoney(negateMoney(statement.settledAmount), {
                isSigned: true,
              }),
              tone: isPositive(statement.settledAmount) ? 'success' : 'default',
            },
          ]}
        />
      </Card>
    </>
  );
}
