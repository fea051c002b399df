import { ParentGate } from '@/components/shell/ParentGate';
import { PlainStack } from '@/components/shell/PlainStack';

// A link straight to an editor still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function ParentLayout() {
  return (
    <ParentGate>
      <PlainStack />
    </ParentGate>
  );
}
