import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { ADMIN_ENV } from '../../dev/localServices';
import manifest from '../../functions/package.json';
import { FUNCTIONS } from './built';

const LIST_ENDPOINTS = `JSON.stringify(
  Object.fromEntries(Object.entries(require('./')).map(([name, handler]) => [name, handler.__endpoint])))`;

/** What a deploy uploads, with only the packages that its manifest names within reach. */
function upload(folder) {
  for (const part of ['package.json', 'lib']) {
    cpSync(path.join(FUNCTIONS, part), path.join(folder, part), { recursive: true });
  }
  mkdirSync(path.join(folder, 'node_modules'));
  for (const name of Object.keys(manifest.dependencies)) {
    const places = ['node_modules', '../node_modules'].map((modules) => path.join(FUNCTIONS, modules, name));
    symlinkSync(places.find(existsSync), path.join(folder, 'node_modules', name), 'junction');
  }
}

test('the functions load outside the checkout with only their own dependencies', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'tidyfinch-functions-'));
  upload(folder);
  const printed = execFileSync(process.execPath, ['--print', LIST_ENDPOINTS], {
    cwd: folder,
    env: ADMIN_ENV,
    encoding: 'utf8',
  });
  rmSync(folder, { recursive: true });

  expect(JSON.parse(printed)).toEqual({
    visitor: expect.objectContaining({ callableTrigger: {} }),
    household: expect.objectContaining({ httpsTrigger: {} }),
    sweep: expect.objectContaining({ scheduleTrigger: expect.anything() }),
  });
});

test('a deploy stops on a wrong setting, and names it', () => {
  const sound = {
    SMTP_HOST: 'smtp.example.com',
    SMTP_PORT: '587',
    SMTP_USER: 'finch',
    MAIL_FROM: 'a@example.com',
  };
  const check = (settings) =>
    spawnSync('npm', ['run', 'check:settings'], { env: { ...process.env, ...settings }, encoding: 'utf8' });

  expect(check(sound).status).toBe(0);
  expect(check({ ...sound, SMTP_PORT: '25' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('SMTP_PORT must be'),
  });
});
