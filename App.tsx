import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ServicesContext, SessionContext } from '@/hooks/useServices';
import { SessionGate } from '@/navigation/SessionGate';
import type { AppServices } from '@/services/appServices';
import { createSession } from '@/services/session';
import { isDark } from '@/theme';
import { paperTheme } from '@/theme/paperTheme';

export function App({ services }: { services: AppServices }) {
  const [session] = useState(() => createSession(services));
  useEffect(() => session.start(), [session]);

  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider theme={paperTheme}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <SessionGate />
          </ThemeProvider>
        </SafeAreaProvider>
      </SessionContext>
    </ServicesContext>
  );
}
