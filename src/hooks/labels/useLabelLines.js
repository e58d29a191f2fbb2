import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectRecords } from '../../store/selectors/records';
import { getRecord } from '../../store/table';
import { formatNumber } from '../../utils/formatNumbers';
import {
  addLabel,
  countLabels,
  createLabelLine,
  MAX_LABEL_COUNT,
  setCopyText,
} from '../../utils/labels';

function findErrorMessage(lines, getProduct, t) {
  const invalidLine = lines.find(line => line.error);
  if (invalidLine) {
    const { name } = getProduct(invalidLine);
    return t('documents.labels.invalidCopies', { name });
  }
  const unsavedProduct = lines
    .map(getProduct)
    .find(product => product.isLocal && product.syncStatus === 'failed');
  if (unsavedProduct) {
    return t('documents.labels.unsaved', { name: unsavedProduct.name });
  }
  return countLabels(lines) > MAX_LABEL_COUNT
    ? t('documents.labels.tooMany', { limit: formatNumber(MAX_LABEL_COUNT) })
    : null;
}

/** The products to label and their copies. errorMessage says why they cannot be printed yet. */
export function useLabelLines(initialProductIds = []) {
  const { t } = useTranslation();
  const products = useSelector(state => selectRecords(state).products);
  const [chosenLines, setChosenLines] = useState(() =>
    initialProductIds.map(createLabelLine),
  );

  const changeCopies = useCallback(
    (productId, copyText) =>
      setChosenLines(previous => setCopyText(previous, productId, copyText)),
    [],
  );
  const removeProduct = useCallback(
    productId =>
      setChosenLines(previous =>
        previous.filter(line => line.productId !== productId),
      ),
    [],
  );

  const getProduct = line => getRecord(products, line.productId);
  // Another device can delete a product while it is listed here.
  const lines = chosenLines.filter(getProduct);
  return {
    lines,
    errorMessage: findErrorMessage(lines, getProduct, t),
    changeCopies,
    removeProduct,
    addProduct: ({ id }) => setChosenLines(previous => addLabel(previous, id)),
    removeAllProducts: () => setChosenLines([]),
  };
}
