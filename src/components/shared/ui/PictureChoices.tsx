import type { PictureId } from '@domain/pictures';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './Field';
import { Picture } from './Picture';
import { Swatches } from './Swatches';

type Props = FieldProps & {
  options: readonly PictureId[];
  value: PictureId;
  onChange: (value: PictureId) => void;
};

/** A few pictures laid out to choose from. */
export function PictureChoices({ options, ...rest }: Props) {
  const { t } = useTranslation();
  const swatches = options.map((id) => ({
    value: id,
    label: t(`pictures.names.${id}`),
    face: <Picture id={id} size={38} />,
  }));
  return <Swatches {...rest} options={swatches} />;
}
