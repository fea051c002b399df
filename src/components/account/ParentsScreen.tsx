import { useTranslation } from 'react-i18next';

import { Intro } from '@/components/shared/ui/Intro';
import { ItemRow } from '@/components/shared/ui/ItemRow';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { Text } from '@/components/shared/ui/Text';
import { useClient } from '@/hooks/useClient';
import { useDevice, useFamily } from '@/hooks/useFamily';
import { useLiveList } from '@/hooks/useLiveList';
import { queries } from '@/stores/queries';
import { LIMITS } from '@domain/limits';
import type { InvitedParent } from '@domain/model/family';

import { ConfirmedButton } from './ConfirmedButton';
import { InviteParent } from './InviteParent';
import { ListOnItsWay } from './ListOnItsWay';

export function ParentsScreen() {
  const { t } = useTranslation();
  const { session } = useClient();
  const { email, founder } = useDevice();
  const family = useFamily().name;
  const standing = founder ? 'founder' : 'guest';
  return (
    <Page width="narrow">
      <ScreenHeader title={t('account.parents.title')} />
      <Intro picture="hug" text={t(`account.parents.${standing}.intro`)} />
      <ItemRow
        picture={founder ? 'key' : 'heart'}
        title={email}
        detail={t(`account.parents.${standing}.you`)}
      />
      {founder ? (
        <InvitedParents />
      ) : (
        <ConfirmedButton
          label={t('account.parents.leave')}
          question={t('account.parents.leaveQuestion', { family })}
          text={t('account.parents.leaveText')}
          act={session.leaveFamily}
        />
      )}
    </Page>
  );
}

function InvitedParents() {
  const { t } = useTranslation();
  const parents = useLiveList(queries.parents());
  if (!parents) return <ListOnItsWay />;
  return (
    <>
      {[...parents]
        .sort((a, b) => a.invitedAt - b.invitedAt)
        .map((parent) => (
          <ParentRow key={parent.id} parent={parent} />
        ))}
      {parents.length < LIMITS.invitedParents ? (
        <InviteParent />
      ) : (
        <Text variant="detail" center>
          {t('refusals.tooManyParents', { count: LIMITS.invitedParents })}
        </Text>
      )}
    </>
  );
}

function ParentRow({ parent: { email, status } }: { parent: InvitedParent }) {
  const { t } = useTranslation();
  const { server } = useClient();
  const label = t('account.parents.remove');
  return (
    <ItemRow
      picture={status === 'joined' ? 'heart' : 'envelope'}
      title={email}
      detail={t(`account.parents.${status}.status`)}
    >
      <ConfirmedButton
        label={label}
        spokenLabel={t('common.labelAndValue', { label, value: email })}
        question={t(`account.parents.${status}.question`)}
        text={t(`account.parents.${status}.text`, { email })}
        act={() => server.send('removeParent', { email })}
      />
    </ItemRow>
  );
}
