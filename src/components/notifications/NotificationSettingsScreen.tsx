import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Facts } from '@/components/account/Facts';
import { Card } from '@/components/shared/ui/Card';
import { Columns } from '@/components/shared/ui/Columns';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { TimeField } from '@/components/shared/ui/TimeField';
import { ToggleRow } from '@/components/shared/ui/ToggleRow';
import { useNotificationSettings } from '@/hooks/notifications/useNotificationSettings';
import { useFormat } from '@/i18n/useFormat';

import { PermissionNotice } from './PermissionNotice';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const settings = useNotificationSettings();
  const { onReport, onRequest, byEmail, dailyReminder } = settings.prefs;
  const whileClosed: ComponentProps<typeof Facts>['facts'] = settings.hasPush
    ? [
        ['notifications-outline', t('notifications.where.push')],
        ['mail-outline', t('notifications.where.emailBesidePush')],
      ]
    : [['mail-outline', t('notifications.where.email')]];

  return (
    <Page>
      <ScreenHeader title={t('settings.rows.notifications.label')} />
      <Columns
        left={
          <>
            <SectionTitle title={t('notifications.events')} />
            <Card>
              <ToggleRow
                label={t('notifications.onReport')}
                detail={t('notifications.onReportDetail')}
                value={onReport}
                onChange={settings.setOnReport}
              />
              <ToggleRow
                label={t('notifications.onRequest')}
                detail={t('notifications.onRequestDetail')}
                value={onRequest}
                onChange={settings.setOnRequest}
              />
              <ToggleRow
                label={t('notifications.byEmail')}
                detail={t(
                  onReport || onRequest ? 'notifications.byEmailDetail' : 'notifications.byEmailIdle',
                )}
                value={byEmail}
                onChange={settings.setByEmail}
              />
            </Card>
            <SectionTitle title={t('notifications.reminder.section')} />
            <Card>
              <ToggleRow
                label={
                  dailyReminder
                    ? t('notifications.reminder.toggleAt', { time: format.time(dailyReminder) })
                    : t('notifications.reminder.toggle')
                }
                detail={t('notifications.reminder.detail')}
                value={dailyReminder !== null}
                onChange={settings.setReminder}
              />
              {dailyReminder ? (
                <TimeField
                  label={t('notifications.reminder.time')}
                  hint={t('notifications.reminder.hint')}
                  error={settings.reminderFailed ? t('notifications.reminder.failed') : undefined}
                  value={dailyReminder}
                  onChange={settings.setReminderTime}
                />
              ) : null}
            </Card>
            <PermissionNotice permission={settings.permission} onAllow={settings.allow} />
          </>
        }
        right={
          <>
            <SectionTitle title={t('notifications.where.title')} />
            <Card>
              <Facts
                facts={[
                  ['phone-portrait-outline', t('notifications.where.inApp')],
                  ...whileClosed,
                  ['alarm-outline', t('notifications.where.reminder')],
                ]}
              />
            </Card>
          </>
        }
      />
    </Page>
  );
}
