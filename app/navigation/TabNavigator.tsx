import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HistoryScreen } from '@/app/screens/HistoryScreen';
import { HomeScreen } from '@/app/screens/HomeScreen';
import { ListsScreen } from '@/app/screens/ListsScreen';
import { SettingsScreen } from '@/app/screens/SettingsScreen';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS = { Home: 'home', Lists: 'albums', History: 'time', Settings: 'settings' } as const;

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelPosition: 'below-icon',
        tabBarAccessibilityLabel: t(`tabs.${name}`),
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={24}
            color={focused ? 'primary' : 'secondaryText'}
          />
        ),
        tabBarLabel: ({ focused }) => (
          <Typography
            variant={focused ? 'label' : 'caption'}
            color={focused ? 'primary' : 'secondaryText'}
            maxFontSizeMultiplier={1.2}
          >
            {t(`tabs.${name}`)}
          </Typography>
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Lists" component={ListsScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
