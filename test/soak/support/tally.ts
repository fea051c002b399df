/** Counts by group and name, for the report at the end of a run. */
export function createTally() {
  const groups = {};
  const line = ([group, counts]) => {
    const parts = Object.entries(counts).sort(([, a], [, b]) => b - a);
    const total = parts.reduce((sum, [, count]) => sum + count, 0);
    return `  ${group} (${total}): ${parts.map(([name, count]) => `${name} ${count}`).join(', ')}`;
  };

  return {
    groups,
    count: (group, name) => void ((groups[group] ??= {})[name] = (groups[group][name] ?? 0) + 1),
    print: (title) => console.log([title, ...Object.entries(groups).map(line)].join('\n')),
  };
}
