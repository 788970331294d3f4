import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, radius, space } from '@/theme';
import { BrandMark } from './BrandMark';
import { Column } from './Stacks';
import { Text } from './Text';

/** The coral page with the mark, above one card when it has something to say. */
export function BrandPage({ children }: { children?: ReactNode }) {
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <Column gap="ms" style={styles.mark}>
            <BrandMark size={64} color={colors.onBrand} />
            <Text
              variant="logo"
              tone="onBrand"
              style={styles.name}
              maxFontSizeMultiplier={1.4}>
              Gramsmith
            </Text>
          </Column>
          {children && (
            <Column gap="md" style={styles.card}>
              {children}
            </Column>
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.brand },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.md,
  },
  mark: { alignItems: 'center' },
  name: { letterSpacing: -0.5 },
  card: {
    width: '100%',
    maxWidth: 400,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
  },
});
