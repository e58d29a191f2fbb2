import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { countToDos } from '../../utils/toDos';
import FilterBar from '../FilterBar';
import FilterChip from '../FilterChip';

/** A chip for each of `groups`. An undefined `type` selects all of them. */
export default function ToDoFilterBar({ groups, type, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const appendCount = (label, count) => `${label} ${formatNumber(count)}`;
  return (
    <FilterBar>
      <FilterChip
        label={appendCount(t('common.all'), countToDos(groups))}
        isSelected={!type}
        onPress={() => onChange(undefined)}
      />
      {groups.map(group => (
        <FilterChip
          key={group.type}
          label={appendCount(
            t(`home.toDo.types.${group.type}`),
            group.toDos.length,
          )}
          isSelected={group.type === type}
          onPress={() => onChange(group.type)}
        />
      ))}
    </FilterBar>
  );
}
