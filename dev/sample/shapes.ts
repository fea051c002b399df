import { CHILDREN, MORE_CHILDREN, MORE_TASKS, TASKS, type ChildPart, type TaskPart } from './cast';

export interface Shape {
  children: ChildPart[];
  tasks: TaskPart[];
  /** Days of history before today. */
  days: number;
}

const TWENTY_TASKS = [...TASKS, ...MORE_TASKS];
const TEN_CHILDREN = [...CHILDREN, ...MORE_CHILDREN];

/** Each child has all twenty of their own, and shares the shared ones with the child before. */
const twentyEach = TEN_CHILDREN.flatMap(({ name }, index) => {
  const partner = TEN_CHILDREN.at(index - 1)?.name ?? name;
  return TWENTY_TASKS.map((task) =>
    task.sharing
      ? { ...task, title: `${task.title} (${name}, ${partner})`, names: [name, partner] }
      : { ...task, names: [name] },
  );
});

export const SHAPES = {
  sample: { children: CHILDREN, tasks: TASKS, days: 84 },
  usual: { children: CHILDREN, tasks: TWENTY_TASKS, days: 91 },
  old: { children: CHILDREN, tasks: TWENTY_TASKS, days: 913 },
  wide: { children: TEN_CHILDREN, tasks: twentyEach, days: 91 },
} satisfies Record<string, Shape>;
