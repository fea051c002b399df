import account from './account.json';
import approvals from './approvals.json';
import auth from './auth.json';
import children from './children.json';
import common from './common.json';
import dashboard from './dashboard.json';
import daysOff from './daysOff.json';
import exportTexts from './exports.json';
import habits from './habits.json';
import history from './history.json';
import notifications from './notifications.json';
import picker from './picker.json';
import pictures from './pictures.json';
import plan from './plan.json';
import praise from './praise.json';
import privacy from './privacy.json';
import problems from './problems.json';
import proud from './proud.json';
import refusals from './refusals.json';
import rewards from './rewards.json';
import settings from './settings.json';
import setup from './setup.json';
import shell from './shell.json';
import starters from './starters.json';
import today from './today.json';

export const texts = {
  account,
  approvals,
  auth,
  children,
  common,
  dashboard,
  daysOff,
  exports: exportTexts,
  habits,
  history,
  notifications,
  picker,
  pictures,
  plan,
  praise,
  privacy,
  problems,
  proud,
  refusals,
  rewards,
  settings,
  setup,
  shell,
  starters,
  today,
};
