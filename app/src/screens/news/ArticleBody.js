import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Paragraphs } from '../../components/Paragraphs';
import { RemoteImage } from '../../components/RemoteImage';
import { useCampuses } from '../../hooks/useCampuses';
import { useSelectedCampusId } from '../../hooks/useSelectedCampusId';
import { getCampusTimeZone } from '../../lib/campuses';
import { formatLongDate } from '../../lib/dateTime';
import { findById } from '../../lib/findById';
import { joinDetails } from '../../lib/text';
import { radii, spacing } from '../../theme/tokens';
import { articlePropType } from './articlePropType';

export function ArticleBody({ article }) {
    const { data: campuses } = useCampuses();
    const selectedCampusId = useSelectedCampusId();
    const timeZone = getCampusTimeZone(campuses, article.campusId ?? selectedCampusId);
    const campusName = findById(campuses, article.campusId)?.name;

    return (
        <View style={styles.article}>
            {article.imageUrl && (
                <RemoteImage
                    uri={article.imageUrl}
                    placeholderIcon="newspaper-outline"
                    style={styles.hero}
                />
            )}
            <View style={styles.introduction}>
                <AppText variant="label" color="accentText">
                    {joinDetails([campusName, formatLongDate(article.publishedAt, timeZone)])}
                </AppText>
                <AppText role="heading" variant="title" selectable>
                    {article.title}
                </AppText>
                {article.summary !== '' && (
                    <AppText variant="reading" color="textSecondary" selectable>
                        {article.summary}
                    </AppText>
                )}
            </View>
            <Divider />
            <Paragraphs text={article.body} />
        </View>
    );
}

ArticleBody.propTypes = {
    article: articlePropType.isRequired,
};

const styles = StyleSheet.create({
    article: { alignSelf: 'center', gap: spacing.lg, width: '100%', maxWidth: 620 },
    hero: { width: '100%', aspectRatio: 3 / 2, borderRadius: radii.card },
    introduction: { gap: spacing.sm },
});
