import { Gate } from '@/components/shell/Gate';
import { PlainStack } from '@/components/shell/PlainStack';

export default function SignedOutLayout() {
  return (
    <Gate opensWhen={['signedOut']}>
      <PlainStack />
    </Gate>
  );
}
