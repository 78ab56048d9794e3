import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { Member } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/layout';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useIsNarrow } from '../../components/useIsNarrow';
import { formatPhone } from '../../format/text';
import { t } from '../../i18n';
import { getNameOptions, getPhoneOptions } from '../auth/fieldOptions';
import { useValidatedForm } from '../auth/useValidatedForm';
import { profileSchema } from '../auth/validation';
import { useProfileUpdate } from './api';

interface ProfileFormProps {
  member: Member;
  /** Called instead of leaving the screen while the form has unsaved changes. */
  onLeaveBlocked: (action: NavigationAction) => void;
}

export function ProfileForm({ member: { name, phone, email }, onLeaveBlocked }: ProfileFormProps): ReactNode {
  const update = useProfileUpdate();
  const isNarrow = useIsNarrow();
  const { control, formState, reset, setFocus, submission, submit } = useValidatedForm({
    schema: profileSchema,
    defaultValues: { name, phone: formatPhone(phone) },
    async onSubmit(values): Promise<void> {
      const savedMember = await update.mutateAsync(values);
      reset({ name: savedMember.name, phone: formatPhone(savedMember.phone) });
      Keyboard.dismiss();
      showToast(t('profile.saved'));
    },
  });
  const hasChanges = Object.keys(formState.dirtyFields).length > 0;

  // The form opens with the cached profile. A refetch updates the fields that the player has not edited.
  useEffect(() => reset({ name, phone: formatPhone(phone) }, { keepDirtyValues: true }), [reset, name, phone]);
  usePreventRemove(hasChanges, ({ data }) => onLeaveBlocked(data.action));

  return (
    <Card>
      <Stack gap="lg">
        <Row>
          {!isNarrow && <Avatar name={name} size={52} />}
          <Stack gap="xxs" isFlexible accessible>
            <Text variant="bodyStrong">{email}</Text>
            <Text variant="caption" color="textSecondary">
              {t('profile.emailHint')}
            </Text>
          </Stack>
        </Row>
        <TextField
          {...getNameOptions()}
          control={control}
          name="name"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('phone')}
        />
        <TextField
          {...getPhoneOptions()}
          control={control}
          name="phone"
          returnKeyType="done"
          onSubmitEditing={submit}
        />
        <SubmitButton
          variant={hasChanges ? 'primary' : 'secondary'}
          label={t('profile.save')}
          mutation={submission}
          offlineMessage={t('offline.action')}
          onPress={submit}
        />
      </Stack>
    </Card>
  );
}
