import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, useEffect, useMemo, type ComponentType } from 'react';
import { useAccountUpkeep } from '../hooks/account';
import { useCartSync } from '../hooks/cartChanges';
import { useCheckoutOutcome } from '../hooks/checkout';
import { useNotificationUpkeep } from '../hooks/notificationUpkeep';
import { useSiteRefresh } from '../hooks/sites';
import { useHeartsFromWishlist } from '../hooks/wishlist';
import { onSessionExpired } from '../services/api/client';
import { SchemeContext, useColors } from '../theme/theme';
import { coverable } from './coverable';
import { linking } from './links';
import { navigationRef, onNavigatorReady, openSignIn } from './root';
import type { StackParams } from './routes';
import { stackScreens } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();
const screens = Object.entries(stackScreens) as [keyof StackParams, ComponentType][];
const documentTitle = {
  formatter: (options?: { title?: string }) => [options?.title, 'Giftshop'].filter(Boolean).join(' · '),
};

/** Work that goes on whichever screen is open. */
function Background() {
  useSiteRefresh();
  useCartSync();
  useCheckoutOutcome();
  useAccountUpkeep();
  useNotificationUpkeep();
  useHeartsFromWishlist();
  useEffect(() => onSessionExpired(() => openSignIn({ expired: true })), []);
  return null;
}

export function RootStack() {
  const base = useContext(SchemeContext) === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = useColors();
  const theme = useMemo(() => ({ ...base, colors: { ...base.colors, background: page } }), [base, page]);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
      onReady={onNavigatorReady}
    >
      <Stack.Navigator
        screenLayout={coverable}
        screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {screens.map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
      <Background />
    </NavigationContainer>
  );
}
