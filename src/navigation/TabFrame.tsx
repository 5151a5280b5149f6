import type { BottomTabNavigationEventMap } from '@react-navigation/bottom-tabs';
import { type NavigationHelpers, type TabNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { Icon } from '@/components/Icon';
import { StatusBarGround } from '@/components/StatusBarGround';
import { Touchable } from '@/components/Touchable';
import { commonStrings } from '@/i18n/en/common';
import { navigationStrings, screenTitles } from '@/i18n/en/navigation';
import { radius, sizes, spacing, themedStyles, useLayout } from '@/theme';
import type { TabParams } from './routes';
import { TABS } from './tabs';

/** iOS maps `tab` to no accessibility trait, so VoiceOver would read it as static text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export interface TabFrameProps {
  state: TabNavigationState<TabParams>;
  navigation: NavigationHelpers<TabParams, BottomTabNavigationEventMap>;
  children: ReactNode;
}

/**
 * The tabs around the current screen: a bar on phones, a sidebar on tablets. Only the direction
 * changes between them, so lists stay mounted and keep their scroll offset.
 */
export function TabFrame({ state, navigation, children }: TabFrameProps): ReactNode {
  const styles = useStyles();
  const layout = useLayout();
  const phone = layout === 'phone';
  const wide = layout === 'tabletWide';

  const selectTab = (index: number): void => {
    const route = state.routes[index];
    if (!route) return;
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  };

  return (
    <SafeAreaView
      edges={['left', 'right', 'bottom']}
      style={[styles.frame, !phone && styles.sideways]}
    >
      <View role="main" style={styles.content}>
        {children}
      </View>
      <View
        role="navigation"
        style={phone ? styles.bar : [styles.sidebar, wide && styles.wideSidebar]}
      >
        {!phone && (
          <>
            <StatusBarGround />
            <View style={[styles.brand, wide && styles.wideBrand]}>
              <BrandMark size={28} />
              {wide && (
                <AppText variant="heading" maxFontSizeMultiplier={1.2}>
                  {commonStrings.appName}
                </AppText>
              )}
            </View>
          </>
        )}
        <View
          role="tablist"
          aria-label={navigationStrings.tabs}
          style={phone ? styles.row : styles.column}
        >
          {TABS.map((tab, index) => {
            const active = index === state.index;
            const ink = active ? 'brand' : 'muted';
            return (
              <Touchable
                key={tab.name}
                role={TAB_ROLE}
                aria-selected={active}
                onPress={() => selectTab(index)}
                style={[styles.tab, styles[layout], active && !phone && styles.active]}
              >
                <Icon name={active ? tab.activeIcon : tab.icon} size={24} ink={ink} />
                <AppText
                  variant={wide ? 'strong' : 'pill'}
                  ink={ink}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.25}
                >
                  {screenTitles[tab.screens[0]]}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.surface },
  sideways: { flexDirection: 'row-reverse' },
  content: { flex: 1 },
  bar: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  sidebar: {
    width: sizes.narrowSidebar,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  wideSidebar: { width: sizes.sidebar },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  wideBrand: { justifyContent: 'flex-start', paddingLeft: spacing.xl },
  row: { flexDirection: 'row' },
  column: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  tab: {
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radius.field,
  },
  phone: { flex: 1 },
  tabletNarrow: { minHeight: 62 },
  tabletWide: {
    minHeight: 48,
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  active: { backgroundColor: colors.brandTint },
}));
