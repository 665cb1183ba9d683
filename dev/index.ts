/* eslint-disable @typescript-eslint/no-require-imports -- Native modules throw when a browser evaluates them. */
if (process.env.EXPO_OS === 'web') require('./preview/entry');
else require('./phone-entry');
