/** Named here, not left to the router's default, so that an entry in another folder finds the same routes. */
export const routes = require.context('../../app', true, /\.tsx$/);
