import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { Text } from '@/components/shared/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useClient } from '@/hooks/useClient';
import type { Invitation } from '@domain/model/account';

type Props = { invitation: Invitation; onGone: (familyId: string) => void };

export function InvitationCard({ invitation: { familyId, familyName, invitedBy }, onGone }: Props) {
  const { t } = useTranslation();
  const { server, session } = useClient();
  const accepting = useAction();
  const declining = useAction();

  async function accept() {
    const outcome = await accepting.run(session.acceptInvitation(familyId));
    if (!outcome.ok && outcome.refused.reason === 'invitationGone') onGone(familyId);
  }

  async function decline() {
    const outcome = await declining.run(server.send('declineInvitation', { familyId }));
    if (outcome.ok || outcome.refused.reason === 'invitationGone') onGone(familyId);
  }

  return (
    <Card label={familyName}>
      <Text variant="heading">{familyName}</Text>
      <Text>{t('setup.invitation.text', { email: invitedBy })}</Text>
      <Button
        size="large"
        label={t('setup.invitation.accept')}
        busy={accepting.busy}
        disabled={declining.busy}
        onPress={accept}
      />
      <Button
        tier="outline"
        label={t('setup.invitation.decline')}
        busy={declining.busy}
        disabled={accepting.busy}
        onPress={decline}
      />
    </Card>
  );
}
