import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClientState } from '@/hooks/useClient';
import { useCalendar, useChildren, useFamily, useTasks } from '@/hooks/useFamily';
import { useFormat } from '@/i18n/useFormat';
import { chartPage } from '@/services/exports/chartPage';
import { printer } from '@/services/exports/printer';
import { selectSummaries } from '@/stores/daySelectors';
import { selectCopy } from '@/stores/selectors';
import { showToast } from '@/stores/toasts';
import { FONT_FILES } from '@/typography';
import { addDays, daysFrom, startOfWeek } from '@domain/days';
import { chartLines } from '@domain/fridgeChart';
import type { PictureId } from '@domain/pictures';

import { chartSheet, REST_PICTURES } from './chartSheet';
import { fileNameOf } from './exportFiles';

/** The chart is made from the device's own copy, so it needs no connection. */
export function useFridgeChart(pictureFiles: Record<PictureId, number>) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const family = useFamily();
  const children = useChildren();
  const tasks = useTasks();
  const calendar = useCalendar();
  const rows = useClientState((state) => selectCopy(state).occurrences);
  const summaries = useClientState(selectSummaries);
  const [weeksAhead, setWeeksAhead] = useState(0);
  const [busy, setBusy] = useState<'print' | 'sharePdf' | null>(null);

  useEffect(() => printer.release, []);

  const first = addDays(startOfWeek(calendar.today, calendar.weekStart), 7 * weeksAhead);
  const last = addDays(first, 6);
  const days = daysFrom(first, last);
  const dates = t('exports.chart.dates', { from: format.dayMonth(first), to: format.dayMonth(last) });
  const pages = children.flatMap((child) => {
    const lines = chartLines(child.id, days, {
      tasks,
      rows,
      calendar,
      summaries: summaries.get(child.id) ?? [],
    });
    return lines.length > 0 ? { child, lines } : [];
  });

  async function draw(title: string) {
    const pictures = new Set([
      ...Object.values(REST_PICTURES),
      ...children.map(({ icon }) => icon),
      ...pages.flatMap(({ lines }) => lines.map(({ task }) => task.icon)),
    ]);
    const addresses = new Map(
      await Promise.all(
        [...pictures].map(async (id) => [id, await printer.addressOf(pictureFiles[id])] as const),
      ),
    );
    const setting = {
      t,
      format,
      family,
      children,
      days,
      addressOf: (id: PictureId) => addresses.get(id) ?? '',
    };
    return chartPage({
      language: i18n.language,
      title,
      family: family.name,
      dates,
      proud: t('exports.chart.proud'),
      fonts: {
        display: await printer.addressOf(FONT_FILES.Fraunces_700Bold),
        body: await printer.addressOf(FONT_FILES.DMSans_500Medium),
      },
      sheets: pages.map(({ child, lines }) => chartSheet(child, lines, setting)),
    });
  }

  async function deliver(way: 'print' | 'sharePdf') {
    if (busy) return;
    setBusy(way);
    const name = fileNameOf(t('exports.chart.fileName'), first);
    await draw(name)
      .then((html) => printer[way]?.(html, name))
      .catch(() => showToast({ tone: 'warning', text: t('exports.chart.failed') }));
    setBusy(null);
  }

  return {
    weeksAhead,
    setWeeksAhead,
    dates,
    /** The children who get a page. */
    names: pages.map(({ child }) => child.name),
    canSharePdf: printer.sharePdf !== undefined,
    busy,
    deliver,
  };
}
