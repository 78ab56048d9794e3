import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Ball } from '../components/Ball';
import { HeroHeader } from '../components/HeroHeader';
import { IconButton } from '../components/IconButton';
import { Row, Stack } from '../components/layout';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { Text } from '../components/Text';
import { LoginForm } from '../features/auth/LoginForm';
import { RegistrationForm } from '../features/auth/RegistrationForm';
import { t } from '../i18n';
import type { ScreenProps } from '../routes';
import { spacing } from '../theme';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const { returnSessionId, isExpired = false } = route.params ?? {};
  const [mode, setMode] = useState<'login' | 'registration'>('login');

  const hero = (
    <HeroHeader watermarkSize={250}>
      <IconButton icon="x" label={t('common.close')} isOnHeader onPress={() => navigation.goBack()} />
      <Stack style={styles.brand}>
        <Row>
          <Ball size={52} />
          <Text variant="display" color="onHeader" role="heading">
            {t('common.appName')}
          </Text>
        </Row>
        <Text color="onHeaderSecondary">{t('auth.tagline')}</Text>
      </Stack>
    </HeroHeader>
  );

  return (
    <Screen hero={hero}>
      <Stack gap="lg">
        {isExpired && <Notice tone="warning" text={t('auth.expired')} />}
        {returnSessionId !== undefined && <Notice tone="action" text={t('auth.signInToBook')} />}
        <SegmentedControl
          options={[
            { value: 'login', label: t('auth.signInTab') },
            { value: 'registration', label: t('auth.register') },
          ]}
          value={mode}
          onChange={setMode}
        />
        {/* Both forms stay mounted, so that switching between them keeps what was typed. */}
        <View style={mode !== 'login' && styles.hidden}>
          <LoginForm returnSessionId={returnSessionId} />
        </View>
        <View style={mode !== 'registration' && styles.hidden}>
          <RegistrationForm returnSessionId={returnSessionId} />
        </View>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  hidden: { display: 'none' },
});
