import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useTheme } from '../design/theme';
import { AppFrame } from '../platform/AppFrame';
import { View } from '../platform/View';

export function ThemedRoot({ children }: { children: ReactNode }): ReactNode {
  const { colorScheme, colors, variables } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <View className="flex-1 bg-background" style={variables}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <AppFrame>{children}</AppFrame>
      </View>
    </SafeAreaProvider>
  );
}
