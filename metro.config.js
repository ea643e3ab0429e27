const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const PAPER_ICONS = '@react-native-vector-icons/material-design-icons';

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // Several Paper components import this package directly; the app draws the icons itself.
    resolveRequest: (context, moduleName, platform) =>
      moduleName === PAPER_ICONS
        ? {
            type: 'sourceFile',
            filePath: require.resolve('./src/components/Icon.tsx'),
          }
        : context.resolveRequest(context, moduleName, platform),
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
