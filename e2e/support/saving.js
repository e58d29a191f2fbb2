const isWriteRequest = request => request.method() !== 'GET';

/** Presses buttonName and leaves its request unanswered, so that the screen stays in its saving state. */
async function startSaving(device, buttonName) {
  const { page } = device;
  await page.route('**/*', async route => {
    if (!isWriteRequest(route.request())) {
      await route.fallback();
    }
  });
  await Promise.all([
    page.waitForRequest(isWriteRequest),
    device.pressButton(buttonName),
  ]);
  await page.locator('[aria-busy="true"]').last().waitFor();
}

/** Returns a scenario's `run`, which calls fillForm(context) and starts saving with the button of labelKey. */
function buildSavingRun(labelKey, fillForm) {
  return async context => {
    await fillForm?.(context);
    await startSaving(context.device, context.t(labelKey));
  };
}

module.exports = { buildSavingRun };
