import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BottomSheet from '../BottomSheet';
import DividedRows from '../DividedRows';
import ListRow from '../ListRow';
import StatusChip from '../StatusChip';

function ColumnChip({ columnKey }) {
  const { t } = useTranslation();
  return columnKey ? (
    <StatusChip
      tone="success"
      icon="check"
      label={t(`imports.fields.${columnKey}`)}
    />
  ) : (
    <StatusChip
      tone="warning"
      icon="minus-circle-outline"
      label={t('imports.columns.ignored')}
    />
  );
}

/** Counts the recognized columns, and opens a sheet that shows what each is read as. */
export default function ImportColumnsRow({ columns }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const ignoredNames = columns
    .filter(({ key }) => !key)
    .map(({ name }) => name);

  return (
    <>
      <ListRow
        title={t('imports.columns.recognized', {
          recognizedCount: columns.length - ignoredNames.length,
          count: columns.length,
        })}
        subtitle={
          ignoredNames.length > 0 &&
          t('imports.columns.ignoredNames', { names: ignoredNames.join(', ') })
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        isPadded={false}
        isScrollable
        title={t('imports.columns.title')}
        onClose={() => setIsOpen(false)}
      >
        <DividedRows>
          {columns.map(({ name, key }, index) => (
            <ListRow
              key={index}
              isDense
              title={name}
              trailing={<ColumnChip columnKey={key} />}
            />
          ))}
        </DividedRows>
      </BottomSheet>
    </>
  );
}
