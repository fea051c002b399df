import type { CommandName, Envelope, Reply } from '@domain/commands/catalog';

/** A `Query` of the domain, aimed at a collection's full path. */
export interface Source {
  path: string;
  where?: [field: string, operator: '==' | '<' | '<=' | '>' | '>=' | 'in', value: unknown][];
  orderBy?: [field: string, direction: 'asc' | 'desc'];
  limit?: number;
}

export interface Observer<Value> {
  /** Only ever what the server has confirmed. */
  next(value: Value): void;
  /** The stream has stalled, and will resume by itself. */
  stalled(): void;
  /** The server has refused it, and it is over. */
  ended(): void;
}

export type Stop = () => void;

/** The server as the app sees it. A promise that rejects means "unreachable, outcome unknown". */
export interface Backend {
  watchUser(listener: (uid: string | null) => void): Stop;
  /** The device record that the sign-in is tied to. */
  deviceId(): Promise<string>;
  signIn(token: string): Promise<void>;
  signOut(): Promise<void>;

  call<Name extends CommandName>(envelope: Envelope<Name>): Promise<Reply<Name>>;
  /** False when the rules refuse it or the document is gone. */
  update(path: string, fields: object): Promise<boolean>;

  watchDocument<Doc>(path: string, observer: Observer<Doc | null>): Stop;
  watchList<Doc>(source: Source, observer: Observer<Doc[]>): Stop;
  /** `after` is the last document of the page before. */
  readList<Doc extends { id: string }>(source: Source, after?: Doc): Promise<Doc[]>;
  /** Reopens the streams now, instead of after the SDK's back-off of up to a minute. */
  reconnect(): Promise<void>;
}
