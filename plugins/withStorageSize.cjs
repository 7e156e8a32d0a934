const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's total on Android from 6 MB, which one long run at 64 digits can fill. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter(({ key }) => key !== KEY);
    gradle.modResults = [...others, { type: 'property', key: KEY, value: String(megabytes) }];
    return gradle;
  });
