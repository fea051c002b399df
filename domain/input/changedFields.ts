import { dequal } from 'dequal';

/** An edit writes only these, so that what someone else changed meanwhile survives it. */
export const changedFields = <Fields extends object>(opened: Fields | undefined, entered: Fields) =>
  Object.fromEntries(
    Object.entries(entered).filter(([name, value]) => !dequal(value, opened?.[name as keyof Fields])),
  ) as Partial<Fields>;
