import { expect, test } from 'vitest';
import { openRewardDraft, rewardDraftSchema } from './rewardDraft';

const MIA = '00000000-0000-4000-8000-000000000001';
const schema = rewardDraftSchema([MIA]);
const draft = (typed) => ({ ...openRewardDraft(undefined), title: 'Ice cream', cost: ' １０ ', ...typed });

test('hidden children and a hidden limit are left out', () => {
  expect(schema.parse(draft({ childIds: [MIA], limit: { times: 'x', per: null } }))).toMatchObject({
    cost: 10,
    childIds: null,
    limit: null,
  });
});

test('a reward whose only chosen child was deleted is refused, not offered to everyone', () => {
  const { error } = schema.safeParse(draft({ forEveryone: false, childIds: ['gone'] }));
  expect(error.issues.map(({ path }) => path)).toEqual([['childIds']]);
});

test('a stored reward saves unchanged', () => {
  const limit = { times: 2, per: 'week' };
  const fields = { title: 'Zoo', icon: 'zoo', cost: 300, active: false, childIds: [MIA], limit };
  expect(schema.parse(openRewardDraft({ id: 'zoo', ...fields }))).toEqual(fields);
});
