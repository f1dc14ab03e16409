const productionConfig = require('../app.config');

// Expo resolves asset and plugin paths from the project directory, which here is dev/.
function rebasePath(_key, value) {
  return typeof value === 'string' && value.startsWith('./') ? `.${value}` : value;
}

module.exports = JSON.parse(JSON.stringify(productionConfig), rebasePath);
