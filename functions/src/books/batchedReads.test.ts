import { expect, test, vi } from 'vitest';

import { batchedReads } from './batchedReads';

test('simultaneous reads share a request, and each gets its own documents', async () => {
  const getAll = vi.fn(async (...refs) => refs.map((ref) => ref.toUpperCase()));
  const read = batchedReads({ getAll });
  expect(await Promise.all([read('a'), read('b', 'c')])).toEqual([['A'], ['B', 'C']]);
  expect(await read('d')).toEqual(['D']);
  expect(getAll.mock.calls).toEqual([['a', 'b', 'c'], ['d']]);
});

test('nothing more is read from a transaction that was aborted', async () => {
  const getAll = vi.fn().mockRejectedValue(new Error('ABORTED'));
  const read = batchedReads({ getAll });
  for (const ref of ['a', 'b']) await expect(read(ref)).rejects.toThrow('ABORTED');
  expect(getAll).toHaveBeenCalledTimes(1);
});
