import { PICTURE_GROUPS, type PictureGroup, type PictureId } from '@domain/pictures';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useScreenfuls } from '@/hooks/useScreenfuls';
import { makeStyles } from '@/hooks/useTheme';
import { radius, space } from '@/theme';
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
        <Groups first={first} value={value} onChange={choose} />
      </Sheet>
    </>
  );
}

function Groups({ first, ...choice }: Pick<Props, 'value' | 'onChange'> & { first: PictureGroup }) {
  const { t } = useTranslation();
  const groups = useScreenfuls([first, ...GROUPS.filter((group) => group !== first)], 2);
  // The sheet has its full height from the start.
  const minHeight = useWindowDimensions().height;
  return (
    <View style={{ gap: space.md, minHeight }}>
      {groups.map((group) => (
        <PictureChoices
          key={group}
          label={t(`pictures.groups.${group}`)}
          options={PICTURE_GROUPS[group]}
          {...choice}
        />
      ))}
    </View>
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
