import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LinkRow } from '@/components/shared/ui/LinkRow';
import { Text } from '@/components/shared/ui/Text';
import { TextField } from '@/components/shared/ui/TextField';
import { useClientState } from '@/hooks/useClient';
import { useFormat } from '@/i18n/useFormat';
import { findTimeZones, placeOf } from '@/services/timeZones';
import { space } from '@/theme';

export function ZoneSearch({ onChoose }: { onChoose: (timeZone: string) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useClientState((state) => state.now);
  const [typed, setTyped] = useState('');
  const found = findTimeZones(typed);
  return (
    <>
      <TextField
        label={t('settings.zone.search')}
        hint={t('settings.zone.searchHint')}
        value={typed}
        onChangeText={setTyped}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
      />
      <View style={styles.results}>
        {found.map(({ timeZone, country, cities }) => (
          <LinkRow
            key={timeZone}
            icon="location-outline"
            label={t('settings.zone.now', {
              place: placeOf(timeZone),
              time: format.instantTime(now, timeZone),
            })}
            detail={t('common.labelAndValue', { label: country, value: cities.join(', ') })}
            onPress={() => onChoose(timeZone)}
          />
        ))}
        {typed.trim() && found.length === 0 ? (
          <Text role="status" color="muted" center>
            {t('settings.zone.none')}
          </Text>
        ) : null}
      </View>
    </>
  );
}

// Room for a few results, so that the field stays put while the list shrinks.
const styles = StyleSheet.create({ results: { minHeight: 240, gap: space.sm } });
