const resolveWithWorklets = require('react-native-worklets/jest/resolver');

function filterPackage(manifest) {
  switch (manifest.name) {
    // The React Native preset mocks files that the package's exports hide.
    case 'react-native':
      return {...manifest, exports: undefined};
    // The worklets plugin needs the package's source, which Metro also uses.
    case '@gorhom/bottom-sheet':
      return {...manifest, main: manifest['react-native']};
    default:
      return manifest;
  }
}

module.exports = (request, options) =>
  resolveWithWorklets(request, {...options, packageFilter: filterPackage});
