import { Redirect } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { DeleteButton } from '@/components/plan/DeleteButton';
import { EditorPage } from '@/components/plan/EditorPage';
import { Card } from '@/components/shared/ui/Card';
import { ColorPicker } from '@/components/shared/ui/ColorPicker';
import { PictureChoices } from '@/components/shared/ui/PictureChoices';
import { ToggleRow } from '@/components/shared/ui/ToggleRow';
import { useChildEditor } from '@/hooks/children/useChildEditor';
import { useChoice } from '@/hooks/plan/useChoice';
import { AccentProvider } from '@/hooks/useTheme';
import { LIMITS } from '@domain/limits';
import type { Child } from '@domain/model/family';
import { PICTURE_GROUPS } from '@domain/pictures';

import { ChildPreview } from './ChildPreview';

/** One for each child a family may have. The preview's picture opens all the others. */
const NEAREST_ICONS = PICTURE_GROUPS.children.slice(0, LIMITS.children);

/** `first` is true on the way from Family Setup to the picker. */
export function ChildForm({ child, first }: { child?: Child; first?: boolean }) {
  const { t } = useTranslation();
  const { form, save, saving, closed, addedId } = useChildEditor(child);
  const icon = useChoice(form.control, 'icon');
  const color = useChoice(form.control, 'color');
  const pictureView = useChoice(form.control, 'pictureView');
  return (
    <FormProvider {...form}>
      <AccentProvider color={color.value}>
        <EditorPage
          title={t(child ? 'children.edit' : 'children.add')}
          save={{ label: t('children.save'), busy: saving, onPress: save }}
          closed={closed}
        >
          <ChildPreview />
          <Card>
            <FormTextField
              control={form.control}
              name="name"
              label={t('children.name')}
              placeholder={t('children.nameExample')}
              autoFocus={!child}
              autoCapitalize="words"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="done"
            />
            <PictureChoices {...icon} label={t('common.icon')} options={NEAREST_ICONS} />
            <ColorPicker {...color} />
          </Card>
          <Card>
            <ToggleRow
              label={t('children.pictureView')}
              detail={t('children.pictureViewDetail')}
              value={pictureView.value}
              onChange={pictureView.onChange}
            />
          </Card>
          {child ? (
            <Card>
              <DeleteButton
                command="deleteChild"
                id={child.id}
                name={child.name}
                label={t('children.delete')}
                text={t('children.deleteText', { name: child.name })}
              />
            </Card>
          ) : null}
        </EditorPage>
      </AccentProvider>
      {addedId ? <Redirect href={`/parent/starters?childId=${addedId}${first ? '&first=1' : ''}`} /> : null}
    </FormProvider>
  );
}
