import { withBooks, type BookCommand } from '../../books/withBooks';

export const setCalendar: BookCommand<'setCalendar'> = ({ timeZone, weekStart }, call) =>
  withBooks(call, (books) => books.changeFamily({ timeZone, weekStart }));
