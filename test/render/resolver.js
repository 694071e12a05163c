const resolveModule = require('react-native-reanimated/jest/resolver');

// Metro reads gesture-handler's `react-native` entry. Its CommonJS build has no usable worklets.
function selectReactNativeEntry(manifest) {
  return { ...manifest, main: manifest['react-native'] ?? manifest.main };
}

module.exports = (request, options) =>
  request.startsWith('react-native-gesture-handler')
    ? resolveModule(request, { ...options, packageFilter: selectReactNativeEntry })
    : resolveModule(request, options);
