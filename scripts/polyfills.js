// Expo's tools are written for Node 22. This gives Node 20 what the language gained in between.
require('core-js/es/array/from-async');
require('core-js/es/iterator');
require('core-js/es/map/group-by');
require('core-js/es/object/group-by');
require('core-js/es/promise/with-resolvers');
require('core-js/es/set');
