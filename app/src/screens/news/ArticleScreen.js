import { useNavigation, useRoute } from '@react-navigation/native';

import { DetailSkeleton } from '../../components/DetailSkeleton';
import { Placeholder } from '../../components/Placeholder';
import { QueryScrollView } from '../../components/QueryScrollView';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { useArticle } from '../../hooks/useNews';
import { useSharing } from '../../hooks/useSharing';
import { ArticleBody } from './ArticleBody';

export function ArticleScreen() {
    const navigation = useNavigation();
    const { query, isRemoved } = useArticle(useRoute().params.articleId);
    const { shareArticle } = useSharing();

    if (isRemoved) {
        return (
            <Screen title="News">
                <Placeholder
                    icon="newspaper-outline"
                    title="Story unavailable"
                    hint="This story is no longer published."
                    actionLabel="See the latest news"
                    onActionPress={() => navigation.popTo('News')}
                />
            </Screen>
        );
    }
    return (
        <Screen
            title=""
            headerActions={
                query.data && (
                    <RoundButton
                        icon="share-outline"
                        aria-label="Share article"
                        onPress={() => shareArticle(query.data)}
                    />
                )
            }
        >
            <QueryScrollView
                query={query}
                subject="this story"
                skeleton={<DetailSkeleton blockHeight={238} />}
            >
                {article => <ArticleBody article={article} />}
            </QueryScrollView>
        </Screen>
    );
}
