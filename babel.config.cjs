const path = require('node:path');

const ADDRESS_FILE = path.join(__dirname, 'build/server-address.json');

// Metro caches a module by its text, so an inlined address would outlive a change of the setting.
// It is read from the file that scripts/PrepareMetro.js writes instead.
const serverAddressFromFile = ({template}) => ({
  visitor: {
    MemberExpression(expression, {filename}) {
      if (expression.matchesPattern('process.env.DATASET_SERVER_URL')) {
        const file = path.relative(path.dirname(filename), ADDRESS_FILE).replaceAll(path.sep, '/');
        expression.replaceWith(template.expression.ast(`require('./${file}')`));
      }
    },
  },
});

module.exports = (api) => {
  const isMetro = api.caller((caller) => caller?.name === 'metro');
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [...(isMetro ? [serverAddressFromFile] : []), 'react-native-worklets/plugin'],
  };
};
