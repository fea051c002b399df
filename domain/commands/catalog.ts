import type * as z from 'zod/mini';

import type { Instant } from '../days';
import type { Refused } from '../refusals';
import { accountCommands } from './account';
import { activityCommands } from './activity';
import type { Access, Declared } from './declare';
import { planCommands } from './plan';

export const COMMANDS = { ...accountCommands, ...planCommands, ...activityCommands };

type Commands = typeof COMMANDS;

export type CommandName = keyof Commands;
export type AccessOf<Name extends CommandName> = Commands[Name]['access'];
export type InputOf<Name extends CommandName> = z.output<Commands[Name]['input']>;
export type ResultOf<Name extends CommandName> =
  Commands[Name] extends Declared<Access, unknown, infer Result> ? Result : never;

/** What a callable function is sent. */
export interface Envelope<Name extends CommandName = CommandName> {
  name: Name;
  input: InputOf<Name>;
}

/** A refusal is an answer like any other: a call that fails instead has an unknown outcome. */
export type Reply<Name extends CommandName = CommandName> = { now: Instant } & (
  { ok: true; result: ResultOf<Name> } | { ok: false; refused: Refused }
);
