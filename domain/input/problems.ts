/** Why a field was refused. The app words it beside the field. */
export interface Problem {
  kind:
    | 'required'
    | 'tooLong'
    | 'brokenText'
    | 'wholeNumber'
    | 'email'
    | 'digits'
    | 'pinsDiffer'
    | 'day'
    | 'time'
    | 'timeZone'
    | 'endBeforeStart'
    | 'tooManyDays'
    | 'tooMany'
    | 'chooseChild'
    | 'chooseWeekday'
    | 'confirmation'
    | 'invalid';
  min?: number;
  max?: number;
}

// A form library carries only a message string from the schema to the field.
export const problem = (kind: Problem['kind'], bounds: Omit<Problem, 'kind'> = {}) =>
  JSON.stringify({ kind, ...bounds });

export const readProblem = (message: string): Problem =>
  message.startsWith('{') ? (JSON.parse(message) as Problem) : { kind: 'invalid' };
