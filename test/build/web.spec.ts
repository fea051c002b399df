import { expect, test } from '../e2e/support/fixtures';
import { serveFolder } from '../support/serveFolder';
import { DIST } from './built';

test('the web export opens to Welcome without asking any other host', async ({ page }) => {
  const host = await serveFolder(DIST);
  await page.goto(host.url, { waitUntil: 'networkidle' });

  await expect(page.getByRole('heading', { name: 'Tidyfinch' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();

  await page.goto(`${host.url}/privacy`);
  await expect(page.getByText('about your data: privacy@example.com')).toBeVisible();
  host.close();
});
