import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadge } from './Badge.tsx';
import type { IconName } from './icon-set.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { createStylesHook } from './theme.ts';
import { radii, sizes, spacing } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

export interface TabDefinition {
  routeName: string;
  label: string;
  icon: IconName;
  badgeCount?: number;
}

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabDefinition[] }): ReactElement {
  const styles = useStyles();

  function renderTab({
    routeName,
    label,
    icon,
    badgeCount = 0,
  }: TabDefinition): ReactElement | null {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) return null;
    const isSelected = route === state.routes[state.index];
    const selectTab = (): void => {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    };
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}
      >
        <View style={[styles.pill, isSelected && styles.selectedPill]}>
          <Icon name={icon} size={22} color={isSelected ? 'onAccent' : 'textMuted'} />
          {badgeCount > 0 && (
            <View style={styles.badge}>
              <CountBadge count={badgeCount} />
            </View>
          )}
        </View>
        <Text
          variant="label"
          color={isSelected ? 'text' : 'textMuted'}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(renderTab)}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.sheet },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.tabBar,
    paddingTop: spacing.xs,
  },
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  selectedPill: { backgroundColor: colors.accent },
  badge: { position: 'absolute', top: -spacing.xs, right: spacing.xs },
  label: { fontSize: 12, lineHeight: 20 },
}));
