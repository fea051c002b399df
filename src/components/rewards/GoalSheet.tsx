import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';
import { Icon } from '@/components/shared/ui/Icon';
import { ItemRow } from '@/components/shared/ui/ItemRow';
import { Sheet } from '@/components/shared/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useClient } from '@/hooks/useClient';
import type { Child } from '@domain/model/family';
import type { Reward } from '@domain/model/points';

type Props = { open: boolean; onClose: () => void; child: Child; offers: Reward[] };

export function GoalSheet({ open, onClose, child, offers }: Props) {
  const { t } = useTranslation();
  const { server } = useClient();
  const { run } = useAction();

  function choose(goalRewardId: string | null) {
    onClose();
    void run(server.editChild(child.id, { goalRewardId }));
  }

  const hasGoal = offers.some(({ id }) => id === child.goalRewardId);
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('rewards.goal.question')}
      detail={t('rewards.goal.hint')}
      footer={
        hasGoal && <Button tier="outline" label={t('rewards.goal.stop')} onPress={() => choose(null)} />
      }
    >
      {offers.map(({ id, icon, title, cost }) => (
        <ItemRow
          key={id}
          plain
          picture={icon}
          title={title}
          points={cost}
          spokenLabel={t('common.labelAndValue', {
            label: title,
            value: t('common.points', { count: cost }),
          })}
          right={id === child.goalRewardId && <Icon name="checkmark-circle" color="accent" size={26} />}
          onPress={() => choose(id)}
        />
      ))}
    </Sheet>
  );
}
