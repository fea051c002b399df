import type { BookCommand } from '../../books/withBooks';
import { enterGesture } from './enterGesture';

export const adjustPoints: BookCommand<'adjustPoints'> = ({ id, fields }, call) => {
  const points = fields.direction === 'give' ? fields.points : -fields.points;
  return enterGesture(call, fields.childId, { id, kind: 'adjustment', points, note: fields.note });
};
