module.exports = {
    name: 'Campus Guide',
    slug: 'campus-guide-preview',
    version: require('../../app/package.json').version,
    platforms: ['web'],
    web: { output: 'single' },
};
