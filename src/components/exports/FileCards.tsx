import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';
import { FieldError } from '@/components/shared/ui/Field';
import { ItemRow } from '@/components/shared/ui/ItemRow';
import { ProgressBar } from '@/components/shared/ui/ProgressBar';
import { Row } from '@/components/shared/ui/Row';
import { Text } from '@/components/shared/ui/Text';
import { useFileExport } from '@/hooks/exports/useFileExport';

const FILES = [
  { kind: 'ledger', picture: 'star' },
  { kind: 'history', picture: 'calendar' },
  { kind: 'everything', picture: 'box' },
] as const;

export function FileCards() {
  const { t } = useTranslation();
  const { running, failure, start, cancel } = useFileExport();
  const label = t('exports.files.export');

  return FILES.map(({ kind, picture }) => {
    const title = t(`exports.files.${kind}.title`);
    return (
      <ItemRow key={kind} picture={picture} title={title} detail={t(`exports.files.${kind}.detail`)}>
        {running?.kind === kind ? (
          <>
            <ProgressBar label={title} value={running.share} />
            <Row justify="space-between" wrap>
              <Text variant="detail">{t('exports.files.progress', { count: running.rows })}</Text>
              <Button tier="outline" label={t('common.cancel')} onPress={cancel} />
            </Row>
          </>
        ) : (
          <Button
            tier="secondary"
            icon="download-outline"
            label={label}
            spokenLabel={t('common.labelAndValue', { label, value: title })}
            disabled={running !== null}
            onPress={() => start(kind)}
          />
        )}
        <FieldError text={failure?.kind === kind ? failure.text : undefined} />
      </ItemRow>
    );
  });
}
