import { Gate } from '@/components/shell/Gate';
import { PlainStack } from '@/components/shell/PlainStack';

export default function SetupLayout() {
  return (
    <Gate opensWhen={['noFamily']}>
      <PlainStack />
    </Gate>
  );
}
