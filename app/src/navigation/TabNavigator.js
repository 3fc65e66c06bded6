import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { FloatingTabBar } from './FloatingTabBar';
import { tabRoutes } from './routes';
import { renderScreenLayout } from './screenLayout';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={renderScreenLayout}
            tabBar={props => <FloatingTabBar {...props} />}
        >
            {tabRoutes.map(({ name, getComponent }) => (
                <Tab.Screen key={name} name={name} getComponent={getComponent} />
            ))}
        </Tab.Navigator>
    );
}
