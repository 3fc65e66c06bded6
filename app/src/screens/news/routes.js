export const newsRoutes = [
    { name: 'News', path: 'news', getComponent: () => require('./NewsScreen').NewsScreen },
    {
        name: 'Article',
        path: 'news/:articleId',
        getComponent: () => require('./ArticleScreen').ArticleScreen,
    },
];
