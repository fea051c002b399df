import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/plan/DeleteButton';
import { EditorPage } from '@/components/plan/EditorPage';
import { TitleField } from '@/components/plan/TitleField';
import { Banner } from '@/components/shared/ui/Banner';
import { BelowFold } from '@/components/shared/ui/BelowFold';
import { Card } from '@/components/shared/ui/Card';
import { Columns } from '@/components/shared/ui/Columns';
import { LinkRow } from '@/components/shared/ui/LinkRow';
import { useTaskEditor } from '@/hooks/plan/useTaskEditor';
import type { Task } from '@domain/model/tasks';
import { isOver } from '@domain/schedule';

import { DatesPreview } from './DatesPreview';
import { PointsField } from './PointsField';
import { TaskOptions } from './TaskOptions';
import { WhenCard } from './WhenCard';
import { WhoCard } from './WhoCard';

export function TaskForm({ task }: { task?: Task }) {
  const { t } = useTranslation();
  const { form, setting, save, saving, archive, archiving, closed } = useTaskEditor(task);

  const what = (
    <>
      <Card>
        <TitleField placeholder={t('plan.task.example')} pictures="chores" />
        <PointsField />
      </Card>
      <WhoCard />
    </>
  );

  const how = (
    <>
      <WhenCard isNew={!task} />
      <BelowFold>
        <TaskOptions />
        {task ? (
          <Card>
            {task.archived ? null : (
              <LinkRow
                icon="archive-outline"
                label={t('plan.task.archive')}
                detail={t('plan.task.archiveDetail')}
                onPress={() => archiving || archive(task)}
              />
            )}
            <DeleteButton
              command="deleteTask"
              id={task.id}
              name={task.title}
              label={t('plan.task.delete')}
              text={t('plan.task.deleteText')}
            />
          </Card>
        ) : null}
      </BelowFold>
    </>
  );

  return (
    <FormProvider {...form}>
      <EditorPage
        width="wide"
        title={t(task ? 'plan.task.edit' : 'plan.task.new')}
        summary={<DatesPreview setting={setting} />}
        save={{
          label: t(task?.archived ? 'plan.task.saveAndRestore' : 'plan.task.save'),
          busy: saving,
          onPress: save,
        }}
        closed={closed}
      >
        {task?.archived && !archiving ? (
          <Banner
            icon="archive-outline"
            title={t('plan.task.archivedTitle')}
            text={t(isOver(task, setting.today) ? 'plan.task.archivedOverText' : 'plan.task.archivedText')}
          />
        ) : null}
        <Columns left={what} right={how} />
      </EditorPage>
    </FormProvider>
  );
}
