import type { Stop } from './backend';

export interface KeyValue {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Storage extends KeyValue {
  getAllKeys(): Promise<readonly string[]>;
}

export interface Vault extends KeyValue {
  digest(text: string): Promise<string>;
}

/** What the stores need from the phone or browser they run on. */
export interface Platform {
  storage: Storage;
  /** Secure storage. Browsers have none. */
  vault: Vault | null;
  now(): number;
  /** Calls back once. Timers sleep with the device and ignore changes to its clock. */
  after(milliseconds: number, callback: () => void): Stop;
  newId(): string;
  /** A hint only: connected Wi-Fi may be dead. */
  watchNetwork(listener: (connected: boolean) => void): Stop;
  watchForeground(listener: (inFront: boolean) => void): Stop;
}
