import { useTranslation } from 'react-i18next';

import { PICTURE_FILES } from '@/components/shared/pictureFiles';
import { Button } from '@/components/shared/ui/Button';
import { ItemRow } from '@/components/shared/ui/ItemRow';
import { Segments } from '@/components/shared/ui/Segments';
import { useFridgeChart } from '@/hooks/exports/useFridgeChart';
import { useFormat } from '@/i18n/useFormat';

export function ChartCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const { weeksAhead, setWeeksAhead, dates, names, canSharePdf, busy, deliver } =
    useFridgeChart(PICTURE_FILES);
  const isEmpty = names.length === 0;
  return (
    <ItemRow picture="printer" title={t('exports.chart.title')} detail={t('exports.chart.detail')}>
      <Segments
        label={t('exports.chart.week')}
        hideLabel
        hint={t(isEmpty ? 'exports.chart.nothing' : 'exports.chart.pagesFor', {
          dates,
          names: format.list(names),
        })}
        options={[
          { value: 0, label: t('exports.chart.thisWeek') },
          { value: 1, label: t('exports.chart.nextWeek') },
        ]}
        value={weeksAhead}
        onChange={setWeeksAhead}
      />
      <Button
        icon="print-outline"
        label={t(canSharePdf ? 'exports.chart.print' : 'exports.chart.printOrSave')}
        disabled={isEmpty}
        busy={busy === 'print'}
        onPress={() => deliver('print')}
      />
      {canSharePdf ? (
        <Button
          tier="secondary"
          icon="share-outline"
          label={t('exports.chart.share')}
          disabled={isEmpty}
          busy={busy === 'sharePdf'}
          onPress={() => deliver('sharePdf')}
        />
      ) : null}
    </ItemRow>
  );
}
