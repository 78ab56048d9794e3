/** The label, keyboard and autofill hints of each kind of field. */
import type { TextFieldOptions } from '../../components/TextField';
import { t } from '../../i18n';
import { fonts } from '../../theme';

export function getNameOptions(): TextFieldOptions {
  return { label: t('fields.name'), icon: 'user', autoComplete: 'name', autoCapitalize: 'words' };
}

export function getPhoneOptions(): TextFieldOptions {
  return {
    label: t('fields.phone'),
    icon: 'phone',
    autoComplete: 'tel',
    inputMode: 'tel',
    placeholder: '+7 900 000-00-00',
  };
}

export function getEmailOptions(): TextFieldOptions {
  return {
    label: t('fields.email'),
    icon: 'mail',
    autoComplete: 'email',
    textContentType: 'username',
    autoCapitalize: 'none',
    inputMode: 'email',
  };
}

export function getPasswordOptions(): TextFieldOptions {
  return {
    label: t('fields.password'),
    icon: 'lock',
    autoComplete: 'current-password',
    autoCapitalize: 'none',
    secureTextEntry: true,
  };
}

export function getNewPasswordOptions(): TextFieldOptions {
  return { ...getPasswordOptions(), autoComplete: 'new-password', hint: t('fields.passwordHint') };
}

export function getCodeOptions(): TextFieldOptions {
  return {
    label: t('fields.code'),
    icon: 'hash',
    autoComplete: 'one-time-code',
    autoFocus: true,
    inputMode: 'numeric',
    style: { fontFamily: fonts.bold, fontSize: 22, letterSpacing: 8 },
  };
}
