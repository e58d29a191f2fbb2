function buildCsvFile(name, lines) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

/** On the Import screen, picks a CSV file that holds lines. */
function chooseCsvFile(device, lines, name = 'Stock list.csv') {
  const buttonName = device.t('imports.chooseFile');
  return device.pickDocument(buttonName, buildCsvFile(name, lines));
}

/** From a tab screen of a company without products, opens the Import screen. */
async function openProductImport(device) {
  await device.openRoute('Products');
  await device.pressButton(device.t('common.importSpreadsheet'));
}

module.exports = { buildCsvFile, chooseCsvFile, openProductImport };
