import { useNavigation } from '@react-navigation/native';

import { CardSkeleton } from '../../components/CardSkeleton';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryContent } from '../../components/QueryContent';
import { QueryStatusBar } from '../../components/QueryStatusBar';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { useDefaultCampus } from '../../hooks/useDefaultCampus';
import { useEvents } from '../../hooks/useEvents';
import { useNews } from '../../hooks/useNews';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { useSelectedCampusId } from '../../hooks/useSelectedCampusId';
import { useWeather } from '../../hooks/useWeather';
import { hasQueryData, joinQueries } from '../../lib/queryState';
import { AlertBanner } from '../alerts/AlertBanner';
import { PushStatusNotice } from '../alerts/PushStatusNotice';
import { StarredStopsSection } from '../buses/StarredStopsSection';
import { NextEventList } from '../events/NextEventList';
import { NewsCarousel } from '../news/NewsCarousel';
import { NextClassCard } from '../schedule/NextClassCard';
import { WeatherSummary } from '../weather/WeatherSummary';
import { FeatureTiles } from './FeatureTiles';
import { HomeHeader } from './HomeHeader';

const PREVIEW_ITEM_COUNT = 3;

export function HomeScreen() {
    const navigation = useNavigation();
    const campusId = useSelectedCampusId();
    const weatherQuery = useWeather();
    const { query: newsQuery, articles } = useNews(campusId);
    const { query: eventsQuery, events, currentTime } = useEvents(campusId);
    const refetchActiveQueries = useRefetchActiveQueries();
    useDefaultCampus();
    // Sections with cached data share one status bar. The others show their own placeholder.
    const cachedQueries = [weatherQuery, newsQuery, eventsQuery].filter(hasQueryData);

    return (
        <Screen>
            <HomeHeader />
            <ScreenScrollView onRefresh={refetchActiveQueries}>
                <AlertBanner campusId={campusId} />
                {cachedQueries.length > 0 && <QueryStatusBar query={joinQueries(cachedQueries)} />}
                <QueryContent
                    query={weatherQuery}
                    subject="the weather"
                    isCompact
                    hasStatusBar={false}
                    skeleton={<CardSkeleton height={79} />}
                >
                    {readings => <WeatherSummary readings={readings} campusId={campusId} />}
                </QueryContent>
                <PushStatusNotice />
                <NextClassCard />
                <FeatureTiles />
                <StarredStopsSection campusId={campusId} />
                <SectionHeader
                    title="Latest news"
                    actionLabel="See all"
                    onActionPress={() => navigation.navigate('News')}
                />
                <QueryContent
                    query={newsQuery}
                    subject="the news"
                    isCompact
                    hasStatusBar={false}
                    skeleton={<CardSkeleton height={184} />}
                >
                    {() => <NewsCarousel articles={articles.slice(0, PREVIEW_ITEM_COUNT)} />}
                </QueryContent>
                <SectionHeader
                    title="Upcoming events"
                    actionLabel="See all"
                    onActionPress={() => navigation.navigate('Events')}
                />
                <QueryContent
                    query={eventsQuery}
                    subject="events"
                    isCompact
                    hasStatusBar={false}
                    skeleton={<ListSkeleton rowCount={PREVIEW_ITEM_COUNT} />}
                >
                    {() => (
                        <NextEventList
                            events={events.slice(0, PREVIEW_ITEM_COUNT)}
                            currentTime={currentTime}
                        />
                    )}
                </QueryContent>
            </ScreenScrollView>
        </Screen>
    );
}
