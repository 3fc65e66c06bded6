import { StyleSheet, View } from 'react-native';

import { CardSkeleton } from '../../components/CardSkeleton';
import { Placeholder } from '../../components/Placeholder';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useNews } from '../../hooks/useNews';
import { useSelectedCampusId } from '../../hooks/useSelectedCampusId';
import { spacing } from '../../theme/tokens';
import { CampusChip } from '../campuses/CampusChip';
import { ArticleRow } from './ArticleRow';
import { StoryCard } from './StoryCard';

export function NewsScreen() {
    const { query, articles } = useNews(useSelectedCampusId());
    const currentTime = useCurrentTime();

    function renderArticle({ item: article, index }) {
        if (index === 0) {
            return <StoryCard isLead article={article} currentTime={currentTime} />;
        }
        return <ArticleRow article={article} currentTime={currentTime} />;
    }

    return (
        <Screen title="News" headerActions={<CampusChip />}>
            <QueryList
                query={query}
                subject="the news"
                items={articles}
                keyExtractor={article => article.id}
                getItemType={(article, index) => (index === 0 ? 'lead' : 'row')}
                renderItem={renderArticle}
                itemGap={spacing.md}
                skeleton={
                    <View style={styles.skeleton}>
                        <CardSkeleton height={250} />
                        <CardSkeleton count={4} height={106} />
                    </View>
                }
                empty={
                    <Placeholder
                        icon="newspaper-outline"
                        title="No news yet"
                        hint="Stories from your campus will appear here. Pull down to check again."
                    />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    skeleton: { gap: spacing.md },
});
