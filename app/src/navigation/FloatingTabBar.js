import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import PropTypes from 'prop-types';
import { useContext, useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { fontFamilies, radii, spacing, TAB_BAR_HEIGHT } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';

// The inset of iOS's home indicator has spare room. Android's navigation buttons fill theirs.
const INSET_OVERLAP = Platform.OS === 'ios' ? spacing.sm : 0;

const TABS = {
    Home: { label: 'Home', icon: 'home' },
    Map: { label: 'Map', icon: 'map' },
    Buses: { label: 'Buses', icon: 'bus' },
    Favorites: { label: 'Favourites', icon: 'heart' },
    Settings: { label: 'Settings', icon: 'settings' },
};

function TabButton({ routeName, isFocused, onPress }) {
    const { label, icon } = TABS[routeName];
    const color = isFocused ? 'accentText' : 'textSecondary';

    return (
        <Touchable
            role="tab"
            aria-selected={isFocused}
            aria-label={label}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={onPress}
            style={styles.tab}
        >
            <Icon name={isFocused ? icon : `${icon}-outline`} size={23} color={color} />
            <AppText
                variant="caption"
                color={color}
                allowFontScaling={false}
                numberOfLines={1}
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

TabButton.propTypes = {
    routeName: PropTypes.oneOf(Object.keys(TABS)).isRequired,
    isFocused: PropTypes.bool.isRequired,
    onPress: PropTypes.func.isRequired,
};

/** A screen hides the bar with the option `tabBarStyle: { display: 'none' }`. */
export function FloatingTabBar({ state, descriptors, navigation, insets }) {
    const { colors, isDark, shadow } = useAppTheme();
    const reportHeight = useContext(BottomTabBarHeightCallbackContext);
    const focusedRoute = state.routes[state.index];
    const isHidden = descriptors[focusedRoute.key].options.tabBarStyle?.display === 'none';
    const bottom = Math.max(insets.bottom - INSET_OVERLAP, spacing.md);
    const coveredHeight = isHidden ? insets.bottom : bottom + TAB_BAR_HEIGHT;

    useEffect(() => {
        reportHeight(coveredHeight);
    }, [reportHeight, coveredHeight]);

    function selectTab(route) {
        const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
        });
        if (route !== focusedRoute && !event.defaultPrevented) {
            navigation.navigate(route.name);
        }
    }

    if (isHidden) {
        return null;
    }
    return (
        <View style={[styles.bar, shadow, { bottom }]}>
            <BlurView intensity={60} tint={isDark ? 'dark' : 'light'} style={styles.blur} />
            <View
                role="tablist"
                style={[
                    styles.tabs,
                    { backgroundColor: colors.tabBar, borderColor: colors.border },
                ]}
            >
                {state.routes.map(route => (
                    <TabButton
                        key={route.key}
                        routeName={route.name}
                        isFocused={route === focusedRoute}
                        onPress={() => selectTab(route)}
                    />
                ))}
            </View>
        </View>
    );
}

FloatingTabBar.propTypes = {
    state: PropTypes.shape({
        index: PropTypes.number.isRequired,
        routes: PropTypes.arrayOf(
            PropTypes.shape({ key: PropTypes.string, name: PropTypes.string }),
        ).isRequired,
    }).isRequired,
    descriptors: PropTypes.objectOf(PropTypes.shape({ options: PropTypes.object })).isRequired,
    navigation: PropTypes.shape({
        emit: PropTypes.func.isRequired,
        navigate: PropTypes.func.isRequired,
    }).isRequired,
    insets: PropTypes.shape({ bottom: PropTypes.number.isRequired }).isRequired,
};

const styles = StyleSheet.create({
    bar: {
        position: 'absolute',
        left: spacing.lg,
        right: spacing.lg,
        height: TAB_BAR_HEIGHT,
        borderRadius: radii.sheet,
    },
    blur: {
        position: 'absolute',
        width: '100%',
        height: '100%',
        borderRadius: radii.sheet,
        overflow: 'hidden',
    },
    tabs: {
        flex: 1,
        flexDirection: 'row',
        paddingHorizontal: spacing.xs,
        borderWidth: 1,
        borderRadius: radii.sheet,
    },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
    label: { fontFamily: fontFamilies.semiBold, fontSize: 11 },
});
