import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectToday } from '../../store/selectors/company';
import { selectContactName } from '../../store/selectors/recordNames';
import { spacing } from '../../theme';
import { isPositive } from '../../utils/decimal';
import { buildRow } from '../../utils/portionForm';
import { joinDetails } from '../../utils/text';
import Button from '../Button';
import Card from '../Card';
import CardList from '../CardList';
import Divider from '../Divider';
import DateField from '../forms/DateField';
import FormScreen from '../forms/FormScreen';
import NoteField from '../forms/NoteField';
import WarehouseField from '../forms/WarehouseField';
import SectionTitle from '../SectionTitle';
import PortionRow from './PortionRow';

/** The screen of a usePortionForm. renderRowFooter(item, rowName) follows each quantity. */
export default function PortionFormScreen({
  context: { order, stage },
  form,
  items,
  renderRowFooter,
  noteHint,
  footerContent,
}) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const contactName = useSelector(state => selectContactName(state, order));
  const getLabel = name =>
    t(`fulfillment.${stage}.${name}`, { context: order.kind });
  const hasQty = items.some(item => isPositive(item.qty));

  function toggleAllRows() {
    form.setFieldValue(
      'rows',
      items.map(item => buildRow(item, hasQty ? 0 : item.remainingQty)),
    );
  }

  const header = (
    <>
      <Card>
        <WarehouseField
          isRemembered={false}
          onValueChange={form.clearRefusal}
        />
        <Divider isInset />
        <DateField maximumDate={today} />
      </Card>
      <SectionTitle
        title={getLabel('heading')}
        trailing={
          <Button
            variant="link"
            label={t(hasQty ? 'fulfillment.clearAll' : 'fulfillment.fillAll')}
            onPress={toggleAllRows}
          />
        }
        style={styles.heading}
      />
    </>
  );

  return (
    <FormScreen
      form={form}
      title={getLabel('title')}
      subtitle={joinDetails([order.number, contactName])}
      buttons={[{ label: getLabel('submit') }]}
      footerContent={footerContent}
      isScrollable={false}
    >
      <CardList
        hasInputs
        header={header}
        records={items}
        getKey={item => item.lineId}
        renderRow={(item, index) => (
          // The key keeps a recycled row from inheriting the entry unit of another line.
          <PortionRow
            key={item.lineId}
            name={`rows.${index}`}
            item={item}
            stage={stage}
            renderFooter={renderRowFooter}
          />
        )}
        footer={<NoteField hint={noteHint} />}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -spacing.sm },
});
