import PropTypes from 'prop-types';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Placeholder } from '../../components/Placeholder';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../theme/tokens';
import { articlePropType } from './articlePropType';
import { StoryCard } from './StoryCard';

// The visible part of the next card, which shows that the row scrolls.
const NEXT_CARD_VISIBLE_WIDTH = 44;

export function NewsCarousel({ articles }) {
    const { width: windowWidth } = useWindowDimensions();
    const currentTime = useCurrentTime();
    const cardWidth =
        windowWidth - 2 * spacing.lg - (articles.length > 1 ? NEXT_CARD_VISIBLE_WIDTH : 0);
    if (articles.length === 0) {
        return (
            <Placeholder
                isCompact
                icon="newspaper-outline"
                title="No news yet"
                hint="New stories will appear here."
            />
        );
    }

    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            snapToInterval={cardWidth + spacing.md}
            decelerationRate="fast"
            style={styles.carousel}
            contentContainerStyle={styles.cards}
        >
            {articles.map(article => (
                <StoryCard
                    key={article.id}
                    article={article}
                    currentTime={currentTime}
                    style={{ width: cardWidth }}
                />
            ))}
        </ScrollView>
    );
}

NewsCarousel.propTypes = {
    articles: PropTypes.arrayOf(articlePropType).isRequired,
};

const styles = StyleSheet.create({
    carousel: { flexGrow: 0, marginHorizontal: -spacing.lg },
    cards: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
