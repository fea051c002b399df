import type { activityCommands } from '@domain/commands/activity';
import type { planCommands } from '@domain/commands/plan';

import { addChild } from '../commands/children/addChild';
import { deleteChild } from '../commands/children/deleteChild';
import { addPause } from '../commands/days/addPause';
import { endPause } from '../commands/days/endPause';
import { excuse } from '../commands/days/excuse';
import { setCalendar } from '../commands/days/setCalendar';
import { sync } from '../commands/days/sync';
import { decide } from '../commands/decisions/decide';
import { undoDecisions } from '../commands/decisions/undoDecisions';
import { adjustPoints } from '../commands/praise/adjustPoints';
import { seeMoments } from '../commands/praise/seeMoments';
import { sendPraise } from '../commands/praise/sendPraise';
import { actOnTask } from '../commands/reports/actOnTask';
import { recordTask } from '../commands/reports/recordTask';
import { applyForReward } from '../commands/rewards/applyForReward';
import { cancelRequest } from '../commands/rewards/cancelRequest';
import { deleteReward } from '../commands/rewards/deleteReward';
import { addToPlan } from '../commands/tasks/addToPlan';
import { archiveTask } from '../commands/tasks/archiveTask';
import { deleteTask } from '../commands/tasks/deleteTask';
import { editTask } from '../commands/tasks/editTask';
import { graduate } from '../commands/tasks/graduate';
import { handOverTurn } from '../commands/tasks/handOverTurn';
import { orderTasks } from '../commands/tasks/orderTasks';
import type { BookCommand } from './withBooks';

export type BookCommandName = keyof typeof planCommands | keyof typeof activityCommands;

/** Every command on a family's books, ready to run on any storage. */
export const bookCommands: { [Name in BookCommandName]: BookCommand<Name> } = {
  sync,
  setCalendar,
  addPause,
  endPause,
  addChild,
  deleteChild,
  addToPlan,
  editTask,
  archiveTask,
  deleteTask,
  orderTasks,
  handOverTurn,
  graduate,
  deleteReward,
  actOnTask,
  applyForReward,
  cancelRequest,
  seeMoments,
  decide,
  undoDecisions,
  recordTask,
  excuse,
  adjustPoints,
  sendPraise,
};
