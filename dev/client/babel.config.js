module.exports = require('@ghatline/client/babel.config');
