import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { ChildrenField } from '@/components/plan/ChildrenField';
import { Card } from '@/components/shared/ui/Card';
import { Segments } from '@/components/shared/ui/Segments';
import { useChoice } from '@/hooks/plan/useChoice';
import type { RewardDraft } from '@domain/input/rewardDraft';
import { LIMIT_PERIODS } from '@domain/model/points';

/** Who a reward is for, and how often. */
export function RewardOptions() {
  const { t } = useTranslation();
  const { control, clearErrors } = useFormContext<RewardDraft>();
  const forEveryone = useChoice(control, 'forEveryone');
  const per = useChoice(control, 'limit.per');
  return (
    <>
      <Card>
        <Segments<boolean>
          label={t('plan.form.who')}
          options={[
            { value: true, label: t('plan.rewards.everyone') },
            { value: false, label: t('plan.reward.chosen') },
          ]}
          value={forEveryone.value}
          onChange={(value) => {
            clearErrors('childIds');
            forEveryone.onChange(value);
          }}
        />
        {forEveryone.value ? null : <ChildrenField label={t('plan.reward.chosen')} hideLabel />}
      </Card>
      <Card>
        <Segments
          label={t('plan.reward.limit')}
          options={[null, ...LIMIT_PERIODS].map((value) => ({
            value,
            label: t(`plan.reward.limits.${value ?? 'none'}`),
          }))}
          value={per.value}
          onChange={(value) => {
            clearErrors('limit');
            per.onChange(value);
          }}
        />
        {per.value ? (
          <FormTextField
            control={control}
            name="limit.times"
            label={t(`plan.reward.times.${per.value}`)}
            hint={t('plan.reward.timesHint')}
            inputMode="numeric"
            selectTextOnFocus
          />
        ) : null}
      </Card>
    </>
  );
}
