import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';

import { buildFormLine } from '../../store/selectors/orderForm';
import { formatNumberInput, readNumberInput } from '../../utils/numberInput';
import {
  createNextCutRow,
  isSameCutGroup,
  togglePriceUnit,
} from '../../utils/orderFormLines';

/**
 * Edits the lines of an order form. `editor` keeps its identity, so rows can be memoized.
 * `target` is {lineId} of the line to bring into view, until editor.clearTarget() is called.
 */
export function useLineEditor(form, kind) {
  const store = useStore();
  const [target, setTarget] = useState(null);
  const { setValues } = form.formik;

  const editor = useMemo(() => {
    const setLines = getLines =>
      setValues(values => ({ ...values, lines: getLines(values.lines) }));
    const updateLines = (isMatch, changes) =>
      setLines(lines =>
        lines.map(line => (isMatch(line) ? { ...line, ...changes } : line)),
      );
    const updateLine = ({ id }, changes) =>
      updateLines(line => line.id === id, changes);

    return {
      updateLine,
      updateCutGroup: (row, changes) =>
        updateLines(line => isSameCutGroup(row, line), changes),
      removeLine: ({ id }) =>
        setLines(lines => lines.filter(line => line.id !== id)),
      removeCutGroup: row =>
        setLines(lines => lines.filter(line => !isSameCutGroup(row, line))),
      switchPriceUnit: (line, product) =>
        updateLine(line, togglePriceUnit(line, product, kind)),
      startCutGroup(line) {
        updateLine(line, { cutGroupId: line.id });
        setTarget({ lineId: line.id });
      },
      addCutRow(previousRow) {
        const row = createNextCutRow(previousRow);
        setLines(lines =>
          lines.flatMap(line =>
            line.id === previousRow.id ? [line, row] : [line],
          ),
        );
        setTarget({ lineId: row.id });
      },
      clearTarget: () => setTarget(null),
    };
  }, [kind, setValues]);

  function addProduct(product) {
    const line = buildFormLine(
      store.getState(),
      { productId: product.id },
      kind,
    );
    form.setFieldValue('lines', [...form.values.lines, line]);
    setTarget({ lineId: line.id });
  }

  /** A further scan of a sheet product counts one more sheet on its line. */
  function addScannedProduct(product) {
    const line = form.values.lines.find(
      ({ productId }) => productId === product.id,
    );
    if (line && product.unit === 'sheet') {
      const qty = formatNumberInput(readNumberInput(line.qty).plus(1));
      editor.updateLine(line, { qty });
      setTarget({ lineId: line.id });
    } else {
      addProduct(product);
    }
  }

  return { editor, target, addProduct, addScannedProduct };
}
