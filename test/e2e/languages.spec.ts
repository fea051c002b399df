import { expect, test } from './support/fixtures';
import { createHousehold } from './support/household';
import { nextMail } from './support/inbox';
import { button, choose, field, heading, openTab, tapPin } from './support/steps';

test('Languages: the app follows the device until one is chosen, and mail follows the app', async ({
  newDevice,
}) => {
  const home = await createHousehold();
  const mia = await home.addChild('Mia');
  await home.addTask('Make bed', [mia]);
  const page = await newDevice({ locale: 'nl-BE' });

  await page.goto('/');
  await expect(button(page, 'Stuur mij een code')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'nl');

  await choose(page, 'ES');
  await expect(button(page, 'Enviarme un código')).toBeVisible();
  await page.reload();
  await field(page, 'Correo de la madre o el padre').fill(home.email);
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await button(page, 'Enviarme un código').click();

  const mail = await nextMail(home.email);
  expect(mail.subject).toMatch(/^\d{6} es tu código de acceso a Tidyfinch$/);
  expect(mail.text).toContain('Sirve una sola vez, durante 10 minutos.');
  await field(page, 'Código de 6 dígitos').fill(mail.subject.slice(0, 6));
  await expect(button(page, 'Mia, Queda 1')).toBeVisible();

  await button(page, /^Adultos/).click();
  await tapPin(page);
  await openTab(page, 'Ajustes');
  await button(page, /^Aspecto/).click();
  await choose(page, 'Français');
  await expect(heading(page, 'Apparence')).toBeVisible();

  await choose(page, 'Comme l’appareil');
  await expect(heading(page, 'Weergave')).toBeVisible();
  await page.goto('/');
  await expect(heading(page, 'Wie is daar?')).toBeVisible();
});
