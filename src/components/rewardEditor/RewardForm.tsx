import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { DeleteButton } from '@/components/plan/DeleteButton';
import { EditorPage } from '@/components/plan/EditorPage';
import { TitleField } from '@/components/plan/TitleField';
import { Card } from '@/components/shared/ui/Card';
import { Columns } from '@/components/shared/ui/Columns';
import { Picture } from '@/components/shared/ui/Picture';
import { ToggleRow } from '@/components/shared/ui/ToggleRow';
import { useChoice } from '@/hooks/plan/useChoice';
import { useRewardEditor } from '@/hooks/plan/useRewardEditor';
import type { Reward } from '@domain/model/points';

import { RewardOptions } from './RewardOptions';

export function RewardForm({ reward }: { reward?: Reward }) {
  const { t } = useTranslation();
  const { form, save, saving, closed } = useRewardEditor(reward);
  const active = useChoice(form.control, 'active');

  const what = (
    <Card>
      <TitleField placeholder={t('plan.reward.example')} pictures="treats" />
      <FormTextField
        control={form.control}
        name="cost"
        label={t('plan.reward.cost')}
        placeholder={t('plan.reward.costExample')}
        inputMode="numeric"
        autoComplete="off"
        left={<Picture id="star" frame="tile" />}
      />
      <ToggleRow
        label={t('plan.reward.active')}
        detail={t('plan.reward.activeDetail')}
        value={active.value}
        onChange={active.onChange}
      />
    </Card>
  );
  const terms = (
    <>
      <RewardOptions />
      {reward ? (
        <Card>
          <DeleteButton
            command="deleteReward"
            id={reward.id}
            name={reward.title}
            label={t('plan.reward.delete')}
            text={t('plan.reward.deleteText')}
          />
        </Card>
      ) : null}
    </>
  );

  return (
    <FormProvider {...form}>
      <EditorPage
        width="wide"
        title={t(reward ? 'plan.reward.edit' : 'plan.reward.new')}
        save={{ label: t('plan.reward.save'), busy: saving, onPress: save }}
        closed={closed}
      >
        <Columns left={what} right={terms} />
      </EditorPage>
    </FormProvider>
  );
}
