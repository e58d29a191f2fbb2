import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import CardList from '../../components/CardList';
import NoToDos from '../../components/home/NoToDos';
import ToDoFilterBar from '../../components/home/ToDoFilterBar';
import ToDoRow from '../../components/home/ToDoRow';
import NoResults from '../../components/NoResults';
import OrderDetail from '../../components/orderDetail/OrderDetail';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SplitView from '../../components/SplitView';
import { useListSelection } from '../../hooks/useListSelection';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { selectOrderById } from '../../store/selectors/orders';
import {
  selectMatchingToDos,
  selectToDoGroups,
} from '../../store/selectors/toDos';

const ORDER_TYPES = ['ship', 'receive'];

function listOrders(toDos) {
  return toDos
    .filter(({ type }) => ORDER_TYPES.includes(type))
    .map(({ record }) => record);
}

export default function ToDoScreen({ route }) {
  const { t } = useTranslation();
  const { refresh } = useSyncStatus();
  const [query, setQuery] = useState('');
  const [selectedType, setSelectedType] = useState(route.params?.type);
  const groups = useSelector(selectToDoGroups);
  // Finishing the last to-do of a type removes its chip.
  const activeType = groups.find(group => group.type === selectedType)?.type;
  const toDos = useSelector(state =>
    selectMatchingToDos(state, activeType, query),
  );
  const orders = useMemo(() => listOrders(toDos), [toDos]);
  const { detailId, highlightedId, openRecord } = useListSelection({
    records: orders,
    filterKey: `${selectedType}:${query}`,
    selectRecordById: selectOrderById,
    routeName: 'OrderDetail',
    paramName: 'orderId',
  });

  const list = (
    <Screen
      title={t('home.toDo.title')}
      headerContent={
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('home.toDo.searchPlaceholder')}
        />
      }
    >
      <ToDoFilterBar
        groups={groups}
        type={activeType}
        onChange={setSelectedType}
      />
      {toDos.length > 0 ? (
        <CardList
          records={toDos}
          renderRow={({ type, record }) => (
            <ToDoRow
              type={type}
              record={record}
              isSelected={record.id === highlightedId}
              onOrderPress={openRecord}
            />
          )}
          getSectionTitle={({ type }) => t(`home.toDo.types.${type}`)}
          onRefresh={refresh}
          scrollResetKey={`${activeType}:${query}`}
          hasTopPadding={false}
        />
      ) : (
        <NoResults query={query} onClear={() => setQuery('')} />
      )}
    </Screen>
  );
  const emptyList = (
    <Screen title={t('home.toDo.title')}>
      <NoToDos />
    </Screen>
  );

  return (
    <SplitView
      list={groups.length > 0 ? list : emptyList}
      detail={detailId && <OrderDetail key={detailId} orderId={detailId} />}
      isListOnly={!detailId && query === ''}
    />
  );
}
