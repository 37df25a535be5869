import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, fontFamilies, sizes } from '../../../constants/theme';
import { Icon } from '../../ui/Icon';

const TABS = [
  { route: 'index', titleKey: 'tabs.questions', icon: 'list' },
  { route: 'canvases', titleKey: 'tabs.canvas', icon: 'create' },
  { route: 'videos', titleKey: 'tabs.videos', icon: 'play-circle' },
] as const;

export function TabsLayout() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
        tabBarStyle: {
          height: sizes.tabBar + insets.bottom,
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      }}
    >
      {TABS.map(({ route, titleKey, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ focused }) =>
              focused ? (
                <Icon name={icon} color={colors.primary} />
              ) : (
                <Icon name={`${icon}-outline`} color={colors.textSecondary} />
              ),
          }}
        />
      ))}
    </Tabs>
  );
}
