import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Logo, Screen, Stack, Text, TextField } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useSessionManager } from '@/hooks/use-session-manager';
import { useServerAddressInput, useSignIn } from '@/hooks/use-sign-in';
import { text } from '@/locales';

export function SignInScreen(): ReactElement {
  const { startDemo } = useSessionManager();
  const [address, setAddress] = useServerAddressInput();
  const { signIn, isPending, failure } = useSignIn();
  return (
    <Screen>
      <Stack gap="xxl" style={styles.content}>
        <Stack gap="xl">
          <Logo />
          <Stack>
            <Text role="heading" variant="pageTitle" style={styles.title}>
              {text.common.appName}
            </Text>
            <Text color="onSurfaceVariant" style={styles.tagline}>
              {text.auth.tagline}
            </Text>
          </Stack>
        </Stack>
        <Stack gap="xl">
          <TextField
            label={text.auth.serverAddress}
            icon="globe-outline"
            placeholder={text.auth.serverAddressExample}
            hint={text.auth.serverAddressHint}
            error={failure && text.auth.failures[failure]}
            value={address}
            onChangeText={setAddress}
            onSubmitEditing={() => signIn(address)}
            inputMode="url"
            enterKeyHint="go"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Stack gap="md">
            <Button
              label={text.auth.signIn}
              isLoading={isPending}
              onPress={() => signIn(address)}
            />
            <Button
              label={text.demo.tryDemo}
              variant="secondary"
              isDisabled={isPending}
              onPress={startDemo}
            />
            <Text variant="caption" align="center">
              {text.demo.tryDemoHint}
            </Text>
          </Stack>
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    padding: SPACING.sm,
  },
  title: { fontSize: 40, lineHeight: 48 },
  tagline: { fontSize: 17, lineHeight: 25 },
});
