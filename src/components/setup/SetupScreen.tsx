import { useTranslation } from 'react-i18next';

import { HeaderCard } from '@/components/shared/ui/HeaderCard';
import { Page } from '@/components/shared/ui/Page';
import { Picture } from '@/components/shared/ui/Picture';
import { usePageTitle } from '@/components/shared/ui/usePageTitle';
import { LoadingScreen } from '@/components/shell/LoadingScreen';
import { useFamilySetup } from '@/hooks/setup/useFamilySetup';
import { useInvitations } from '@/hooks/setup/useInvitations';

import { FamilyForm } from './FamilyForm';
import { InvitationCard } from './InvitationCard';
import { OtherWays } from './OtherWays';

export function SetupScreen() {
  const { t } = useTranslation();
  usePageTitle(t('setup.title'));
  const { invitations, drop } = useInvitations();
  const setup = useFamilySetup();

  // Someone with a family can accept no invitation, so the form waits until that is known.
  if (!invitations) return <LoadingScreen />;
  return (
    <Page width="narrow">
      {invitations.length === 0 ? (
        <FamilyForm {...setup} />
      ) : (
        <HeaderCard
          label={t('setup.welcome')}
          title={t('setup.invitation.title')}
          detail={t('setup.invitation.detail')}
          right={<Picture id="loveLetter" />}
        />
      )}
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.familyId} invitation={invitation} onGone={drop} />
      ))}
      <OtherWays />
    </Page>
  );
}
