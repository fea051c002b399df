import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { ConfirmSheet } from '@/components/shared/ui/ConfirmSheet';
import { LinkRow } from '@/components/shared/ui/LinkRow';
import { Segments } from '@/components/shared/ui/Segments';
import { Sheet } from '@/components/shared/ui/Sheet';
import { Text } from '@/components/shared/ui/Text';
import { useFamilyCalendar } from '@/hooks/settings/useFamilyCalendar';
import { useFormat } from '@/i18n/useFormat';
import { placeOf } from '@/services/timeZones';

import { ZoneSearch } from './ZoneSearch';

/** Saturday, Sunday and Monday. */
const USUAL_WEEK_STARTS = [6, 0, 1];

export function CalendarCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone, weekStart, now, device, leap, chooseZone, confirmLeap, cancelLeap, chooseWeekStart } =
    useFamilyCalendar();
  const [searching, setSearching] = useState(false);
  const weekStarts = [...new Set([...USUAL_WEEK_STARTS, device.weekStart, weekStart])];

  return (
    <>
      <Card>
        <LinkRow
          icon="globe-outline"
          label={t('settings.zone.title')}
          detail={t('settings.zone.now', {
            place: placeOf(timeZone),
            time: format.instantTime(now, timeZone),
          })}
          onPress={() => setSearching(true)}
        />
        <Text variant="detail">{t('settings.zone.hint')}</Text>
        {device.timeZone === timeZone ? null : (
          <Button
            tier="secondary"
            icon="locate-outline"
            label={t('settings.zone.useDevice', { place: placeOf(device.timeZone) })}
            onPress={() => chooseZone(device.timeZone)}
          />
        )}
      </Card>
      <Card>
        <Segments
          label={t('settings.family.weekStart')}
          hint={t('settings.family.weekStartHint')}
          options={weekStarts.map((value) => ({ value, label: format.weekday(value) }))}
          value={weekStart}
          onChange={chooseWeekStart}
        />
      </Card>
      <Sheet open={searching} onClose={() => setSearching(false)} title={t('settings.zone.title')}>
        <ZoneSearch
          onChoose={(chosen) => {
            setSearching(false);
            chooseZone(chosen);
          }}
        />
      </Sheet>
      {leap ? (
        <ConfirmSheet
          open
          onClose={cancelLeap}
          title={t('settings.zone.question', { place: placeOf(leap.timeZone) })}
          text={t('settings.zone.endsToday', { day: format.dayLong(leap.day) })}
          confirmLabel={t('settings.zone.confirm')}
          onConfirm={() => confirmLeap(leap.timeZone)}
        />
      ) : null}
    </>
  );
}
