const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// The dropdown imports the whole of lodash for one function, and Metro would bundle it all.
config.resolver.resolveRequest = (context, name, platform) =>
  name === 'lodash' && context.originModulePath.includes('react-native-element-dropdown')
    ? { type: 'sourceFile', filePath: require.resolve('./scripts/dropdown-lodash.js') }
    : context.resolveRequest(context, name, platform);

module.exports = config;
