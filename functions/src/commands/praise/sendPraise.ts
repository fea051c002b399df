import type { BookCommand } from '../../books/withBooks';
import { enterGesture } from './enterGesture';

export const sendPraise: BookCommand<'sendPraise'> = ({ id, fields: { childId, points, note } }, call) =>
  enterGesture(call, childId, { id, kind: 'praise', points, note });
