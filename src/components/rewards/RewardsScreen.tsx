import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardSection } from '@/components/family/CardSection';
import { SwitchProfile } from '@/components/family/SwitchProfile';
import { NewsCard } from '@/components/moments/NewsCard';
import { EmptyState } from '@/components/shared/ui/EmptyState';
import { HeaderCard } from '@/components/shared/ui/HeaderCard';
import { Page } from '@/components/shared/ui/Page';
import { useRequests } from '@/hooks/rewards/useRequests';
import { useScreenfuls } from '@/hooks/useScreenfuls';
import { useShownChild } from '@/hooks/today/useShownChild';
import { useRewards } from '@/hooks/useFamily';
import { useTapGuard } from '@/hooks/useTapGuard';
import { space } from '@/theme';
import { availablePoints } from '@domain/points';
import { isOfferedTo } from '@domain/rewards';

import { Answer } from './Answer';
import { GoalCard } from './GoalCard';
import { Offer } from './Offer';
import { WaitingRequest } from './WaitingRequest';

const OFFERS_IN_VIEW = 5;

export function RewardsScreen() {
  const { t } = useTranslation();
  const child = useShownChild();
  const { pictureView, pointsBalance, heldPoints } = child;
  const offers = useRewards().filter((reward) => isOfferedTo(reward, child.id));
  const drawn = useScreenfuls(offers, OFFERS_IN_VIEW);
  const { waiting, answered } = useRequests(child.id);
  // One guard for all the cards, since applying and cancelling move every one of them.
  const { rest, guardStyle } = useTapGuard();

  return (
    <Page>
      <HeaderCard
        label={t('today.tabs.rewards')}
        title={t('rewards.available', { count: availablePoints(child) })}
        detail={heldPoints > 0 ? t('rewards.held', { count: pointsBalance, held: heldPoints }) : undefined}
        right={<SwitchProfile icon={child.icon} />}
      />
      <NewsCard />
      {offers.length > 0 ? <GoalCard child={child} offers={offers} onChosen={rest} /> : null}
      <View style={[styles.sections, guardStyle]}>
        {waiting.length > 0 ? (
          <CardSection title={t('rewards.waiting')} picture="hourglass" pictureView={pictureView}>
            {waiting.map((request) => (
              <WaitingRequest key={request.id} request={request} onTap={rest} />
            ))}
          </CardSection>
        ) : null}
        {offers.length > 0 ? (
          <CardSection title={t('rewards.choose')} picture="gift" pictureView={pictureView}>
            {drawn.map((reward) => (
              <Offer key={reward.id} reward={reward} onTap={rest} />
            ))}
          </CardSection>
        ) : (
          <EmptyState picture="gift" title={t('rewards.emptyTitle')} text={t('rewards.emptyText')} />
        )}
        {answered.length > 0 && drawn.length === offers.length ? (
          <CardSection title={t('rewards.answers')} picture="envelope" pictureView={pictureView}>
            {answered.map((request) => (
              <Answer key={request.id} request={request} pictureView={pictureView} />
            ))}
          </CardSection>
        ) : null}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ sections: { gap: space.sm } });
