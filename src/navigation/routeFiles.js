const files = require.context('./routes', false, /\.js$/);

export const ROUTE_FILES = files.keys().map(files);
