const { expo } = require('../app.json');

// The app's own configuration, with its paths made relative to this folder.
module.exports = JSON.parse(JSON.stringify(expo), (_key, value) =>
  typeof value === 'string' && value.startsWith('./') ? `.${value}` : value,
);
