import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { stylePropType } from '../../components/propTypes';
import { RemoteImage } from '../../components/RemoteImage';
import { Touchable } from '../../components/Touchable';
import { formatRelativeAge } from '../../lib/relativeAge';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { articlePropType } from './articlePropType';

/** An article as a large image with its headline on a scrim. */
export function StoryCard({ article, currentTime, isLead = false, style }) {
    const navigation = useNavigation();
    const { colors } = useAppTheme();

    return (
        <Touchable
            onPress={() => navigation.navigate('Article', { articleId: article.id })}
            style={[styles.card, isLead && styles.leadCard, style]}
        >
            <RemoteImage
                uri={article.imageUrl}
                placeholderIcon="newspaper-outline"
                style={[StyleSheet.absoluteFill, styles.image]}
            />
            <LinearGradient colors={colors.imageScrim} locations={[0, 0.4, 1]} style={styles.scrim}>
                <AppText
                    variant={isLead ? 'heading' : 'cardTitle'}
                    color="onFill"
                    numberOfLines={3}
                >
                    {article.title}
                </AppText>
                <AppText variant="secondary" color="onFill">
                    {formatRelativeAge(article.publishedAt, currentTime)}
                </AppText>
            </LinearGradient>
        </Touchable>
    );
}

StoryCard.propTypes = {
    article: articlePropType.isRequired,
    currentTime: PropTypes.number.isRequired,
    isLead: PropTypes.bool,
    style: stylePropType,
};

const styles = StyleSheet.create({
    card: {
        justifyContent: 'flex-end',
        minHeight: 184,
        borderRadius: radii.card,
        overflow: 'hidden',
    },
    leadCard: { minHeight: 250 },
    // The padding lifts the placeholder icon above the headline.
    image: { paddingBottom: 2 * spacing.xxl },
    scrim: { gap: 2, paddingHorizontal: spacing.lg, paddingTop: 40, paddingBottom: spacing.md },
});
