/** One tank's offer gives way to the next within this. */
const DIALOG_CHANGE_MS = 800;

/**
 * Opens a field of the sample farm with these products in the tanks, and then loads them with no offer left open.
 * The phone goes offline first, as the other phones of a test share its account.
 */
export async function startSampleField(phone, productNames, contentsKg) {
  await phone.set({online: false});
  await phone.weigh(0, 0);
  await phone.press('Start a field');
  await phone.press('Next');
  for (const name of ['Home quarter', ...productNames]) {
    await phone.press(new RegExp(name));
  }
  await phone.see('Finish field');
  await phone.advance(5);
  await phone.weigh(...contentsKg);
  await phone.advance(20);
  // Two tanks of one product take one answer.
  for (let asked = 0; asked < new Set(productNames).size; asked++) {
    await phone.press(/^(Confirm|Record anyway)$/);
    await phone.page.waitForTimeout(DIALOG_CHANGE_MS);
  }
}
