import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { SyncLine } from '@/components/feedback/SyncLine';
import { Touchable } from '@/components/forms/Touchable';
import { BrandMark } from '@/components/layout/BrandMark';
import { Icon, type IconName } from '@/components/layout/Icon';
import { Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { useLayout } from '@/hooks/useLayout';
import { colors, radius, size, space } from '@/theme';

const ICONS: Record<string, IconName> = {
  Today: 'sun',
  MyMeals: 'book-open',
  Profile: 'user',
};

/** Bottom tabs on a phone, a slim rail on a tablet and a full one on a computer. */
export function MainTabs({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { isWide, isDesktop } = useLayout();
  const safeAreaSpacing = isWide
    ? {
        marginTop: insets.top,
        marginBottom: insets.bottom,
        marginLeft: insets.left,
      }
    : {
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      };

  return (
    <View
      role="navigation"
      style={[
        isWide ? styles.rail : styles.bar,
        isDesktop && styles.fullRail,
        safeAreaSpacing,
      ]}>
      {isWide && (
        <Row gap="ms" style={[styles.brand, !isDesktop && styles.centred]}>
          <BrandMark size={32} color={colors.brand} />
          {isDesktop && <Text variant="title">Gramsmith</Text>}
        </Row>
      )}
      <View role="tablist" style={isWide ? styles.railTabs : styles.barTabs}>
        {state.routes.map((route, index) => {
          const isCurrent = index === state.index;
          const tone = isCurrent ? 'action' : 'quiet';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isCurrent}
              // Pressing Today while on it goes back to the present day.
              onPress={() =>
                navigation.navigate(route.name, isCurrent ? {} : route.params)
              }
              style={[
                styles.tab,
                isWide ? styles.railTab : styles.barTab,
                isDesktop ? styles.fullRailTab : styles.centred,
                isWide && isCurrent && styles.current,
              ]}>
              <Icon
                name={ICONS[route.name] ?? 'circle'}
                size={22}
                tone={tone}
              />
              <Text
                variant={isDesktop ? 'strong' : 'caption'}
                tone={tone}
                maxFontSizeMultiplier={1.3}>
                {descriptors[route.key]?.options.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {isDesktop && <SyncLine />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.page,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  rail: {
    width: 92,
    padding: space.sm,
    borderRightWidth: 1,
    borderRightColor: colors.line,
  },
  fullRail: { width: 240, padding: space.md },
  brand: { minHeight: 64, marginBottom: space.sm, paddingHorizontal: space.ms },
  centred: { justifyContent: 'center' },
  barTabs: { flexDirection: 'row' },
  railTabs: { flex: 1, gap: space.xs },
  tab: {
    alignItems: 'center',
    gap: 2,
    minHeight: size.control,
    paddingVertical: space.sm,
  },
  barTab: { flex: 1 },
  railTab: { borderRadius: radius.control },
  fullRailTab: {
    flexDirection: 'row',
    gap: space.ms,
    paddingHorizontal: space.md,
  },
  current: { backgroundColor: colors.tint },
});
