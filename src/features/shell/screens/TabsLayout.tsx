import { Tabs } from 'expo-router/js-tabs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/shared/components';
import { useColors } from '@/shared/theme';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { routeName: 'index', titleKey: 'tabs.records', Icon: NotebookText },
  { routeName: 'search', titleKey: 'tabs.search', Icon: Search },
  { routeName: 'map', titleKey: 'tabs.map', Icon: MapIcon },
  { routeName: 'albums', titleKey: 'tabs.albums', Icon: Images },
  { routeName: 'more', titleKey: 'tabs.more', Icon: Ellipsis },
] as const;

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      {TABS.map(({ routeName, titleKey, Icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarButtonTestID: `tab-${routeName}`,
            tabBarIcon: ({ focused }) => (
              <Icon
                size={22}
                color={focused ? colors.textPrimary : colors.textSecondary}
                strokeWidth={focused ? 2.3 : 1.6}
              />
            ),
            tabBarLabel: ({ focused }) => (
              <AppText
                color={focused ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={[styles.label, focused && styles.focusedLabel]}
              >
                {t(titleKey)}
              </AppText>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 16 },
  focusedLabel: { fontWeight: '700' },
});
