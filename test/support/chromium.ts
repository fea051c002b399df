import which from 'which';
import { LOOPBACK } from '../../dev/localServices';

const PROGRAMS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US' };

const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : PROGRAMS;

/** For `chromium.launch`: the installed browser, unable to reach any other computer. */
export const launchOptions = {
  executablePath: candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find((found) => found !== null),
  args: [
    '--disable-gpu',
    '--disable-quic',
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE ${LOOPBACK}`,
  ],
};
