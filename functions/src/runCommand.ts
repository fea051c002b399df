import * as z from 'zod/mini';

import { COMMANDS, type CommandName, type Reply, type ResultOf } from '@domain/commands/catalog';
import type { Access } from '@domain/commands/declare';
import { id } from '@domain/input/fields';
import { Refusal } from '@domain/refusals';

import { readCaller, requireAccess } from './access';
import type { DeviceCall, VisitorCall } from './call';
import { HANDLERS } from './commands/handlers';

const envelope = z.object({ name: z.enum(Object.keys(COMMANDS) as CommandName[]), input: z.unknown() });

// Only this server mints custom tokens. Any other provider could name an address without proving it.
const deviceClaims = z.object({
  uid: z.string(),
  device: id,
  firebase: z.object({ sign_in_provider: z.literal('custom') }),
});

/** These mark the caller's account as closing, and must still get through when repeated. */
const ENDS_THE_ACCOUNT: CommandName[] = ['closeAccount', 'acceptInvitation'];

interface Incoming {
  /** Should be an `Envelope`. */
  data: unknown;
  /** The claims of the caller's verified ID token. */
  claims?: object;
  serves?: (access: Access) => boolean;
}

async function admit(
  name: CommandName,
  call: VisitorCall,
  claims?: object,
): Promise<VisitorCall | DeviceCall> {
  const { access } = COMMANDS[name];
  if (access === 'visitor') return call;
  if (!claims) throw new Refusal('signedOut');

  const token = deviceClaims.safeParse(claims).data;
  if (!token) throw new Refusal('deviceEnded');

  const caller = await readCaller(call.db, call, token.uid, token.device);
  if (!ENDS_THE_ACCOUNT.includes(name)) requireAccess(access, caller, call.now);
  return { ...call, uid: token.uid, device: caller.device, familyId: caller.account.familyId };
}

async function run({ data, claims, serves = () => true }: Incoming, call: VisitorCall) {
  const sent = envelope.safeParse(data).data;
  if (!sent || !serves(COMMANDS[sent.name].access)) throw new Refusal('badInput');

  const input = COMMANDS[sent.name].input.safeParse(sent.input);
  if (!input.success) throw new Refusal('badInput');

  // The compiler cannot see that one name picks the schema, the access and the handler alike.
  const handler = HANDLERS[sent.name] as (
    input: unknown,
    call: VisitorCall,
  ) => Promise<ResultOf<CommandName>>;
  return handler(input.data, await admit(sent.name, call, claims));
}

/** Parses the input, checks the caller and runs the handler. Only a fault throws. */
export async function runCommand(incoming: Incoming, call: VisitorCall): Promise<Reply> {
  try {
    return { now: call.now, ok: true, result: await run(incoming, call) };
  } catch (error) {
    if (error instanceof Refusal) return { now: call.now, ok: false, refused: error.refused };
    throw error;
  }
}
