import { FamilyFrame } from '@/components/shell/FamilyFrame';
import { Gate } from '@/components/shell/Gate';
import { PlainStack } from '@/components/shell/PlainStack';

export default function FamilyLayout() {
  return (
    <Gate opensWhen={['ready']}>
      <FamilyFrame>
        <PlainStack />
      </FamilyFrame>
    </Gate>
  );
}
