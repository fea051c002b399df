import { useClientState } from '@/hooks/useClient';
import { useChildren } from '@/hooks/useFamily';
import { selectOwnChildId } from '@/stores/selectors';

/** The profiles that may be opened here: on a child's own device, only theirs. */
export function useOfferedChildren() {
  const children = useChildren();
  const ownId = useClientState(selectOwnChildId);
  return ownId ? children.filter(({ id }) => id === ownId) : children;
}
