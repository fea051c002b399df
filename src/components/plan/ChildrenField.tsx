import { useFormContext } from 'react-hook-form';

import { ChipGroup } from '@/components/shared/ui/ChipGroup';
import type { FieldProps } from '@/components/shared/ui/Field';
import { useChoice } from '@/hooks/plan/useChoice';
import { useChildren } from '@/hooks/useFamily';

export function ChildrenField(props: FieldProps) {
  const { control } = useFormContext<{ childIds: string[] }>();
  const childIds = useChoice(control, 'childIds');
  const options = useChildren().map(({ id, name, icon, color }) => ({
    value: id,
    label: name,
    picture: icon,
    color,
  }));
  return <ChipGroup {...props} {...childIds} options={options} />;
}
