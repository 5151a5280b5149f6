const { withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB would not hold 10,000 saved stories.
const SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [...gradle.modResults.filter(({ key }) => key !== SIZE.key), SIZE];
    return gradle;
  });
