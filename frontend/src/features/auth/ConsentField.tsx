import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useSchool } from '../../api/school';
import { Stack } from '../../components/layout';
import { SelectionMark } from '../../components/SelectionMark';
import { Text } from '../../components/Text';
import { FieldError } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useOpenPage } from '../../components/useOpenPage';
import { t } from '../../i18n';
import { sizes, spacing } from '../../theme';
import type { RegistrationValues } from './validation';

export function ConsentField({ control }: { control: Control<RegistrationValues> }): ReactNode {
  const {
    field: { value: isChecked, onChange },
    fieldState: { error },
  } = useController({ control, name: 'consent' });
  const policyUrl = useSchool().data?.privacyPolicyUrl ?? '';
  const openPage = useOpenPage();

  return (
    <Stack gap="xs">
      <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)} style={styles.checkbox}>
        <SelectionMark shape="checkbox" isSelected={isChecked} />
        <Text variant="caption">{t('auth.consent')}</Text>
      </Touchable>
      {policyUrl !== '' && (
        <Touchable
          role="link"
          hitSlop={{ top: spacing.xs, bottom: spacing.lg }}
          onPress={() => openPage(policyUrl)}
          style={styles.link}
        >
          <Text variant="label" color="action">
            {t('auth.readPolicy')}
          </Text>
        </Touchable>
      )}
      <FieldError message={error?.message} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  link: { marginLeft: 36, paddingBottom: 6 },
});
