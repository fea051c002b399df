import { catchUp, type BookCommand } from '../../books/withBooks';

export const sync: BookCommand<'sync'> = (_input, call) => catchUp(call);
