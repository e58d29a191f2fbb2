import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import CardList from '../../components/CardList';
import FormScreen from '../../components/forms/FormScreen';
import NoteField from '../../components/forms/NoteField';
import CountReviewRow from '../../components/stockCount/CountReviewRow';
import CountReviewSummary from '../../components/stockCount/CountReviewSummary';
import { useCountReviewForm } from '../../hooks/stockCount/useCountReviewForm';
import { useCountScope } from '../../hooks/stockCount/useCountScope';

export default function StockCountReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const { scope, warehouseName } = useCountScope();
  const { form, review } = useCountReviewForm(scope);
  const staleLines = review.lines.filter(line => line.group === 'stale');
  const unresolvedCount = staleLines.filter(line => !line.choice).length;
  // Once the sync after a stock_count_stale refusal arrives, the lines replace its message.
  const isRefusalExplained =
    form.refusal?.code === 'stock_count_stale' && staleLines.length > 0;

  return (
    <FormScreen
      form={isRefusalExplained ? { ...form, formError: null } : form}
      title={t('stockCount.review.title')}
      subtitle={warehouseName}
      isScrollable={false}
      footerContent={
        unresolvedCount > 0 && (
          <Banner
            tone="warning"
            icon="alert-outline"
            message={t('stockCount.review.unresolvedCount', {
              count: unresolvedCount,
            })}
          />
        )
      }
      buttons={[
        {
          label: t('stockCount.review.edit'),
          onPress: () => navigation.popTo('StockCount', scope),
        },
        {
          label: t('stockCount.review.post'),
          disabled: unresolvedCount > 0 || review.lines.length === 0,
        },
      ]}
    >
      <CardList
        header={<CountReviewSummary review={review} />}
        records={review.lines}
        getKey={line => line.product.id}
        getSectionTitle={line => t(`stockCount.review.groups.${line.group}`)}
        renderRow={line => <CountReviewRow scope={scope} line={line} />}
        scrollResetKey={staleLines.length}
        hasInputs
        footer={
          <>
            <AppText variant="secondary" tone="secondary">
              {t('stockCount.review.uncountedNotice')}
            </AppText>
            <NoteField />
          </>
        }
      />
    </FormScreen>
  );
}
