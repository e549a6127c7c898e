const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const optimizeMetroConfig = require('./scripts/support/optimizeMetroConfig');

// Adds the debug ids that match a crash report to its source map.
module.exports = optimizeMetroConfig(getSentryExpoConfig(__dirname, { includeWebReplay: false }));
