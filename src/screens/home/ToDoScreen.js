import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import CardList from '../../components/CardList';
import FilterBar from '../../components/FilterBar';
import FilterChip from '../../components/FilterChip';
import NoToDos from '../../components/home/NoToDos';
import ToDoRow from '../../components/home/ToDoRow';
import NoResults from '../../components/NoResults';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { useFormat } from '../../hooks/useFormat';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import {
  selectMatchingToDos,
  selectToDoGroups,
} from '../../store/selectors/toDos';
import { countToDos } from '../../utils/toDos';

export default function ToDoScreen({ route }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { refresh } = useSyncStatus();
  const [query, setQuery] = useState('');
  const [selectedType, setSelectedType] = useState(route.params?.type);
  const groups = useSelector(selectToDoGroups);
  // Finishing the last to-do of a type removes its chip.
  const activeType = groups.find(group => group.type === selectedType)?.type;
  const toDos = useSelector(state =>
    selectMatchingToDos(state, activeType, query),
  );

  if (groups.length === 0) {
    return (
      <Screen title={t('home.toDo.title')}>
        <NoToDos />
      </Screen>
    );
  }
  return (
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
      <FilterBar>
        <FilterChip
          label={`${t('common.all')} ${formatNumber(countToDos(groups))}`}
          isSelected={!activeType}
          onPress={() => setSelectedType(undefined)}
        />
        {groups.map(group => (
          <FilterChip
            key={group.type}
            label={[
              t(`home.toDo.types.${group.type}`),
              formatNumber(group.toDos.length),
            ].join(' ')}
            isSelected={group.type === activeType}
            onPress={() => setSelectedType(group.type)}
          />
        ))}
      </FilterBar>
      {toDos.length > 0 ? (
        <CardList
          records={toDos}
          renderRow={({ type, record }) => (
            <ToDoRow type={type} record={record} />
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
}
