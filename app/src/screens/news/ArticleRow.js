import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RemoteImage } from '../../components/RemoteImage';
import { useIsLargeText } from '../../components/useIsLargeText';
import { formatRelativeAge } from '../../lib/relativeAge';
import { radii, spacing } from '../../theme/tokens';
import { articlePropType } from './articlePropType';

export function ArticleRow({ article, currentTime }) {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();

    return (
        <Card
            onPress={() => navigation.navigate('Article', { articleId: article.id })}
            style={[styles.card, !isLargeText && styles.inlineCard]}
        >
            <RemoteImage
                uri={article.imageUrl}
                placeholderIcon="newspaper-outline"
                style={[styles.thumbnail, isLargeText && styles.wideThumbnail]}
            />
            <View style={styles.text}>
                <AppText variant="rowTitle" numberOfLines={isLargeText ? undefined : 3}>
                    {article.title}
                </AppText>
                <AppText variant="secondary">
                    {formatRelativeAge(article.publishedAt, currentTime)}
                </AppText>
            </View>
        </Card>
    );
}

ArticleRow.propTypes = {
    article: articlePropType.isRequired,
    currentTime: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({
    card: { gap: spacing.md, padding: spacing.md },
    inlineCard: { flexDirection: 'row', alignItems: 'center' },
    thumbnail: { width: 96, height: 80, borderRadius: radii.md },
    wideThumbnail: { width: '100%', height: 120 },
    text: { flexShrink: 1, gap: spacing.xs },
});
