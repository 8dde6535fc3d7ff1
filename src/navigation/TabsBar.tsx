import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { radii, sizes, spacing, themedSheet } from '../theme';
import type { TabRoutes } from './types';

/** Each tab's icon, and its part of the wording. */
const AREAS = {
  Notes: 'notes',
  Categories: 'categories',
  Settings: 'settings',
} as const;

/** Unlike the stock bar, it grows with large text. */
export function TabsBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const area = AREAS[route.name as keyof TabRoutes];
          const current = index === state.index;
          const press = () => {
            navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!current) navigation.navigate(route.name, route.params);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={current}
              onPress={press}
              style={styles.tab}
            >
              <View style={[styles.pill, current && styles.currentPill]}>
                <Icon
                  name={area}
                  color={current ? 'onPrimaryContainer' : 'muted'}
                />
              </View>
              <AppText
                variant="caption"
                color={current ? 'text' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
                style={current && styles.currentLabel}
              >
                {t(`${area}.title`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedSheet(colors => ({
  bar: { alignItems: 'center', backgroundColor: colors.surface },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.sheet,
    minHeight: sizes.tabBar,
    padding: spacing.xs,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.button,
  },
  pill: {
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  currentPill: { backgroundColor: colors.primaryContainer },
  currentLabel: { fontWeight: '600' },
}));
