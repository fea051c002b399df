import type { CommandName } from '@domain/commands/catalog';

import type { Handler } from '../call';
import { accountHandlers } from './accountHandlers';
import { bookHandlers } from './bookHandlers';

export const HANDLERS: { [Name in CommandName]: Handler<Name> } = { ...accountHandlers, ...bookHandlers };
