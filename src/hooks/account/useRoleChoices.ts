import { useTranslation } from 'react-i18next';

import { useChildren } from '@/hooks/useFamily';
import type { Device } from '@domain/model/account';
import type { PictureId } from '@domain/pictures';

interface RoleChoice extends Pick<Device, 'role' | 'childId'> {
  /** Its `value` is a child's id, or else the role. */
  option: { value: string; label: string; picture: PictureId; color?: string };
}

/** Whose a device can be. One whose child has been deleted counts as shared. */
export function useRoleChoices(value: string) {
  const { t } = useTranslation();
  const shared: RoleChoice = {
    role: 'shared',
    childId: null,
    option: { value: 'shared', label: t('account.devices.shared'), picture: 'house' },
  };
  const parent: RoleChoice = {
    role: 'parent',
    childId: null,
    option: { value: 'parent', label: t('account.devices.parent'), picture: 'key' },
  };
  const children = useChildren().map(({ id, name, icon, color }): RoleChoice => ({
    role: 'child',
    childId: id,
    option: { value: id, label: t('account.devices.child', { name }), picture: icon, color },
  }));
  const choices = [shared, parent, ...children];
  return { choices, chosen: choices.find(({ option }) => option.value === value) ?? shared };
}
