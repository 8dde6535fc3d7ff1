import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useRoom } from '../components/useRoom';
import { useToastClearance } from '../context/feedback';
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
  const { short } = useRoom();
  const minHeight = short ? sizes.target + spacing.sm : sizes.tabBar;
  useToastClearance(minHeight);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[styles.tabs, { minHeight }]}>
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
              style={[styles.tab, short && styles.shortTab]}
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
                maxFontSizeMultiplier={1.3}
                style={[styles.label, current && styles.currentLabel]}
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
    padding: spacing.xs,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.button,
  },
  shortTab: { flexDirection: 'row', gap: spacing.sm },
  pill: {
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  currentPill: { backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
  currentLabel: { fontWeight: '600' },
}));
