import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditorNotice } from '@/components/plan/EditorNotice';
import { useOpenedFull } from '@/hooks/plan/useOpenedFull';
import { useChild } from '@/hooks/useFamily';
import { LIMITS } from '@domain/limits';

import { ChildForm } from './ChildForm';

const FULL = { reason: 'tooManyChildren', limit: LIMITS.children } as const;

export function ChildEditorScreen() {
  const { t } = useTranslation();
  const { childId, first } = useLocalSearchParams<{ childId: string; first?: string }>();
  const child = useChild(childId);
  const full = useOpenedFull('children');
  if (child) return <ChildForm key={child.id} child={child} />;
  if (childId !== 'new') return <EditorNotice title={t('children.edit')} failure={{ reason: 'childGone' }} />;
  return full ? (
    <EditorNotice title={t('children.add')} failure={FULL} />
  ) : (
    <ChildForm first={Boolean(first)} />
  );
}
