import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { searchRecords } from '../../utils/textSearch';
import BottomSheet from '../BottomSheet';
import Icon from '../Icon';
import ListRow from '../ListRow';
import PickerList from './PickerList';

const MAX_COUNT_WITHOUT_SEARCH = 14;

function getSearchText({ label, subtitle, keywords }) {
  return [label, typeof subtitle === 'string' ? subtitle : '', keywords].join(
    ' ',
  );
}

function SearchableOptions({ options, renderOption, onSelect }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <PickerList
      query={query}
      onQueryChange={setQuery}
      searchPlaceholder={t('common.search')}
      data={searchRecords(options, query, getSearchText)}
      keyExtractor={option => String(option.value)}
      renderItem={({ item }) => renderOption(item)}
      onSelect={onSelect}
    />
  );
}

/**
 * Choose one of `options` ({ value, label, subtitle?, keywords? }); `keywords` is searched but not
 * shown. Calls onClose, then onSelect(value).
 */
export default function OptionSheet({
  options,
  value,
  onSelect,
  ...sheetProps
}) {
  const isSearchable = options.length > MAX_COUNT_WITHOUT_SEARCH;

  function selectOption(option) {
    sheetProps.onClose();
    onSelect(option.value);
  }

  function renderOption(option, key) {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={key}
        title={option.label}
        subtitle={option.subtitle}
        trailing={isSelected && <Icon name="check" tone="info" />}
        isSelected={isSelected}
        onPress={() => selectOption(option)}
      />
    );
  }

  return (
    <BottomSheet
      isPadded={false}
      isTall={isSearchable}
      isScrollable={!isSearchable}
      {...sheetProps}
    >
      {isSearchable ? (
        <SearchableOptions
          options={options}
          renderOption={renderOption}
          onSelect={selectOption}
        />
      ) : (
        options.map(renderOption)
      )}
    </BottomSheet>
  );
}
