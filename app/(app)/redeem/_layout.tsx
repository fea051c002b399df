import { Gate } from '@/components/shell/Gate';
import { PlainStack } from '@/components/shell/PlainStack';

export default function RedeemLayout() {
  return (
    <Gate opensWhen={['noFamily', 'ready']}>
      <PlainStack />
    </Gate>
  );
}
