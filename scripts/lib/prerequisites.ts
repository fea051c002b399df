import { detect } from 'detect-port';
import { execa } from 'execa';
import which from 'which';
import { launchOptions } from '../../test/support/chromium';
import { Problem } from './script';

export async function requireEmulatorTools() {
  if (!(await which('firebase', { nothrow: true }))) {
    throw new Problem('The Firebase CLI is missing: install it with `npm install -g firebase-tools@14`.');
  }
  // macOS has a `java` on PATH even when no Java is installed.
  if ((await execa('java', ['-version'], { reject: false })).failed) {
    throw new Problem('Java is missing: the Firestore emulator needs Java 17 or later on PATH.');
  }
}

export async function requireFreePort(port: number, user: string) {
  if ((await detect(port)) !== port) {
    throw new Problem(`Port ${port} is busy and ${user} needs it: stop what is using it and try again.`);
  }
}

export function requireChromium() {
  if (!launchOptions.executablePath) {
    throw new Problem('Chromium is missing: put it on PATH, or set CHROMIUM_PATH to its program.');
  }
}
