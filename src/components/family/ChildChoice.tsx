import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/shared/ui/Field';
import { Segments } from '@/components/shared/ui/Segments';
import { useChildren } from '@/hooks/useFamily';

type Props = FieldProps & { value: string | null | undefined; fill?: boolean } & (
    | { everyone: true; onChange: (childId: string | null) => void }
    | { everyone?: false; onChange: (childId: string) => void }
  );

/** Choose one child or, with `everyone`, null for all of them. */
export function ChildChoice({ everyone, onChange, ...rest }: Props) {
  const { t } = useTranslation();
  const children = useChildren().map(({ id, name, icon, color }) => ({
    value: id,
    label: name,
    picture: icon,
    color,
  }));

  function choose(childId: string | null) {
    if (childId !== null) onChange(childId);
    else if (everyone) onChange(null);
  }

  return (
    <Segments<string | null>
      {...rest}
      options={everyone ? [{ value: null, label: t('dashboard.everyone') }, ...children] : children}
      onChange={choose}
    />
  );
}
