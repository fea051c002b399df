import { PICTURE_GROUPS, type PictureGroup, type PictureId } from '@domain/pictures';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { radius } from '@/theme';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { PictureChoices } from './PictureChoices';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

type Props = {
  value: PictureId;
  onChange: (value: PictureId) => void;
  /** The group shown first. */
  first?: PictureGroup;
  frame?: 'tile' | 'avatar';
  size?: number;
};

const GROUPS = Object.keys(PICTURE_GROUPS) as PictureGroup[];

/** The chosen picture as a button that opens all the others. */
export function PicturePicker({ value, onChange, first = 'chores', frame = 'tile', size }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  // The sheet opens at once with a screenful; the groups below follow.
  const settled = useDeferredValue(open);
  const groups = [first, ...GROUPS.filter((group) => group !== first)].slice(0, settled ? undefined : 3);

  function choose(id: PictureId) {
    setOpen(false);
    onChange(id);
  }

  return (
    <>
      <Tappable
        aria-label={t('common.labelAndValue', {
          label: t('common.icon'),
          value: t(`pictures.names.${value}`),
        })}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Picture id={value} frame={frame} size={size} />
        <View style={styles.pencil}>
          <Icon name="pencil" size={11} color="onAccent" />
        </View>
      </Tappable>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('common.chooseIcon')}>
        {groups.map((group) => (
          <PictureChoices
            key={group}
            label={t(`pictures.groups.${group}`)}
            options={PICTURE_GROUPS[group]}
            value={value}
            onChange={choose}
          />
        ))}
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { alignSelf: 'center', borderRadius: radius.md },
  pencil: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
