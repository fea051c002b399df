const app = require('../app.config');

module.exports = {
  ...app,
  icon: `../${app.icon}`,
  web: { ...app.web, favicon: `../${app.web.favicon}` },
  extra: {},
};
