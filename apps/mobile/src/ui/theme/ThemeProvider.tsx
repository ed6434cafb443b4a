import { TamaguiProvider } from '@tamagui/core';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { tamaguiConfig } from './tamagui-config';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      <StatusBar style="auto" />
      {children}
    </TamaguiProvider>
  );
}
