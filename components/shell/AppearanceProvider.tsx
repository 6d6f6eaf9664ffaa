import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { ColorSchemeContext } from '@/hooks/use-theme';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { appearance } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? null : appearance;
  useEffect(() => services.appearance.setColorScheme(scheme), [services, scheme]);
  return (
    <ColorSchemeContext value={scheme ?? systemScheme}>
      <StatusBar style="auto" />
      {children}
    </ColorSchemeContext>
  );
}
