import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { NewPinFields } from '@/components/pin/NewPinFields';
import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { FieldError } from '@/components/shared/ui/Field';
import { HeaderCard } from '@/components/shared/ui/HeaderCard';
import { Picture } from '@/components/shared/ui/Picture';
import { Text } from '@/components/shared/ui/Text';
import type { useFamilySetup } from '@/hooks/setup/useFamilySetup';

export function FamilyForm({ form, busy, error, submit }: ReturnType<typeof useFamilySetup>) {
  const { t } = useTranslation();
  return (
    <>
      <HeaderCard
        label={t('setup.welcome')}
        title={t('setup.title')}
        detail={t('setup.detail')}
        right={<Picture id="house" />}
      />
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t('setup.name')}
          placeholder={t('setup.nameExample')}
          autoFocus
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={() => form.setFocus('pin')}
        />
        <NewPinFields form={form} label={t('setup.pin')} onSubmit={submit} />
        <Text variant="detail">{t('setup.consent')}</Text>
        <FieldError text={error} />
        <Button size="large" label={t('common.continue')} busy={busy} onPress={submit} />
        <Button tier="ghost" label={t('setup.privacy')} onPress={() => router.push('/privacy')} />
      </Card>
    </>
  );
}
