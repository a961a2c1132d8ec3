/** Sets the `DateTimeField` named `label` to `value`, which is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(phone, label, value) {
  await phone.tapButton(label);
  const sheet = phone.page.getByRole('dialog', { name: label, exact: true });
  await sheet.locator('input').fill(value);
  await sheet.getByRole('button', { name: 'Done' }).click();
}
