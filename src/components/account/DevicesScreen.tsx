import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/shared/ui/Grid';
import { Intro } from '@/components/shared/ui/Intro';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { useClientState } from '@/hooks/useClient';
import { useDevice } from '@/hooks/useFamily';
import { useLiveSource } from '@/hooks/useLiveList';
import { selectCopy } from '@/stores/selectors';
import type { Device } from '@domain/model/account';

import { DeviceRow } from './DeviceRow';
import { ListOnItsWay } from './ListOnItsWay';

export function DevicesScreen() {
  const { t } = useTranslation();
  const thisOne = useDevice();
  const uid = useClientState((state) => selectCopy(state).account.id);
  const all = useLiveSource<Device>({ path: `accounts/${uid}/devices` });
  const others = (all ?? []).filter(({ id }) => id !== thisOne.id).sort((a, b) => b.createdAt - a.createdAt);
  return (
    <Page>
      <ScreenHeader title={t('account.devices.title')} />
      <Intro compact picture="phone" text={t('account.devices.intro')} />
      <Grid>
        {[thisOne, ...others].map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
      </Grid>
      {all ? null : <ListOnItsWay />}
    </Page>
  );
}
