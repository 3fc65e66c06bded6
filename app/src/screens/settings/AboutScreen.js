import Constants from 'expo-constants';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { Wordmark } from '../../components/Wordmark';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { radii, spacing } from '../../theme/tokens';

const ATTRIBUTIONS = [
    {
        icon: 'walk-outline',
        title: 'Paths and buildings',
        credit: '© OpenStreetMap contributors, ODbL',
        url: 'https://www.openstreetmap.org/copyright',
    },
    {
        icon: 'map-outline',
        title: 'Base map',
        credit: '© Mapbox',
        url: 'https://www.mapbox.com/about/maps',
    },
    {
        icon: 'partly-sunny-outline',
        title: 'Weather data',
        credit: 'Open-Meteo.com, CC BY 4.0',
        url: 'https://open-meteo.com/',
    },
    {
        icon: 'text-outline',
        title: 'Outfit typeface',
        credit: 'SIL Open Font License 1.1',
        url: 'https://github.com/Outfitio/Outfit-Fonts',
    },
    {
        icon: 'shapes-outline',
        title: 'Ionicons',
        credit: 'MIT License',
        url: 'https://ionic.io/ionicons',
    },
];

export function AboutScreen() {
    const openUrl = useOpenUrl();

    return (
        <Screen title="About">
            <ScreenScrollView>
                <View style={styles.identity}>
                    <Image
                        aria-hidden
                        source={require('../../../assets/icon.png')}
                        style={styles.appIcon}
                    />
                    <Wordmark size={26} />
                    <AppText variant="secondary">Version {Constants.expoConfig.version}</AppText>
                </View>
                <SectionHeader title="Your data" />
                <Card>
                    <AppText>
                        Favourites, notes and reminders are stored only on this phone. Your location
                        is sent to the university only to work out a walking route.
                    </AppText>
                </Card>
                <SectionHeader title="Attributions" />
                <RowGroup>
                    {ATTRIBUTIONS.map(({ icon, title, credit, url }) => (
                        <ListRow
                            key={url}
                            role="link"
                            icon={icon}
                            title={title}
                            subtitle={credit}
                            trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
                            onPress={() => openUrl(url)}
                        />
                    ))}
                </RowGroup>
            </ScreenScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
    appIcon: { width: 88, height: 88, marginBottom: spacing.sm, borderRadius: radii.sheet },
});
